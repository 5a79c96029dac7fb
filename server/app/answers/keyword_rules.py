"""The keyword check's vocabulary and rules. docs/safety.md explains how to extend them."""

from typing import NamedTuple

from app.answers.enums import Hazard, Topic

# Comma-separated phrases. "a|b" is either word, "quem*" any word with that stem, "0" any number.
Vocabulary = str

# Windows: the offsets from a rule's trigger, in tokens, at which its context may start.
NEXT = range(1, 5)
CLOSE = range(-3, 4)
NEAR = range(-7, 8)
FAR = range(-60, 61)


class Rule(NamedTuple):
    trigger: Vocabulary
    context: Vocabulary = ""  # Required within window.
    window: range = NEAR
    subject: Vocabulary = ""  # Required anywhere in the text, or implied by the topic.
    unless: tuple[Vocabulary, ...] = ()  # Cancels a trigger that is NEAR.


# Modifiers, which decide the tokens that the rules ignore.
STOP_WORDS = """el la los las un una unos unas a al he han me se le les lo nos mi mis su sus muy tan
    que q como buen"""
NEGATION = "no, sin, ni, nunca, tampoco"
NEGATION_BRIDGE = """hay, veo|ve|vemos|visto, noto|nota|notado, sale|salen|salido, echa, tiene, es,
    esta, da, hace, huele|huela, olor, de, ningun*, rastro, parece, llego|llegado, pierde, nada de,
    huele nada"""
CONJUNCTION = "y, pero, ahora, hoy, aunque, porque, xq, pq"
PAST = """hace años|meses|tiempo, hace 0 años|meses, hace dos|tres|varios años|meses, en su dia,
    de cachorro|pequeño|pequeña, año|mes|verano|invierno pasado, tuve|tuvimos"""
PRESENT = """huele, sale|salen, esta, hay, tiene, echa, pierde, da, no, sigue, saltan, vuelve,
    gotea, ayer, anoche, minutos, hora|horas, rato"""
HYPOTHETICAL = """algun dia, si alguna vez, si dia, en caso de, por si, evit*, preven*, curiosidad,
    comiera|comiese|tragara|oliera|hubiera, simulacro, pelicula, primeros auxilios, para no"""
RESOLVED = """ya esta|estan|quedo bien|arreglad*|reparad*|solucionad*|recuperad*|seco|seca|perfect*,
    ya arreglad*|arreglaron|arregle|reparad*|repararon|solucion*|recuper*|resuelt*, dieron alta"""
IDIOM = """desde hace, agua con|sin gas, gas de|del aire|nevera|frigo*, gas refrigerante, por goteo,
    amortiguador*|piston* de gas, factura|recibo de|del gas|luz|agua, fuego lento|bacteriano,
    maquina|arbol|prueba|sabor|color de|del humo, corriente de aire, chispa* de chocolate|sal,
    inundad*|inunda de luz|sol|hormigas|pulgon*|hierba*|mensajes, freno motor, luz|luces de freno,
    ataque de celos|risa|ansiedad, frena|frenos bien|nuevos|recien|perfect*, llama|perra chispa,
    color|labrador chocolate, pedal de|del embrague|acelerador, perrito* caliente*,
    cabeza echa|echando humo, fuegos artificiales, hielo y fuego, muere por|de, gotera antigua|seca,
    antigua gotera|fuga, sale hacer pis|pipi, salida de humo, alarma|seguro|boca de incendio*,
    contra incendios, por si acaso, frenos van|estan|funcionan bien|perfect*,
    riego|bebedero|cambio automatico, conejo con"""

# Subjects.
VEHICLE = """coche, moto, furgo*, camion*, scooter, vespa, conduci*|conduzco, autovia, carretera,
    km, pedal, seat, renault, ford, opel, peugeot, citroen, toyota, bmw, audi"""
ANIMAL = """perr*, gato|gata|gatos|gatit*, cachorr*, conej*, hamster, cobaya, huron, loro, pajar*,
    periquito, canario, agaporni*, ninfa, tortuga, mascota, michi, caballo, yegua, labrador,
    yorkshire, chihuahua, bulldog, galgo|galga, caniche, teckel, beagle, podenc*, bichon, golden"""
COOKING = "receta, cocinar, cocer, guis*, paella, barbacoa"
TOPIC_SUBJECTS = {Topic.CAR: VEHICLE, Topic.PETS: ANIMAL, Topic.COOK: COOKING}

# Groups that several hazards share. INQUIRY and MINOR cancel the rules with weak evidence.
INQUIRY = """cuanto|cuantos, precio, presupuesto, cobra*, vendo|vender*, compr*, recom*, mejor, itv,
    cambi*, instal*, pint*, revis*, sirve, diferencia, seguro cubre, obligatori*, toca, quiero,
    usar, puede poner, donde pongo|coloco, normativa, tipo, cual, duran, consejo*"""
MINOR = "poco|poca|poquit*|pelin, leve*, liger*, gota|gotit*, pequeñ*, en frio, por mañana*, lento"
SMELL = """huele|huelen|huelo|guele|wele, olor*, oler|oliendo|olia|olido, apest*, peste|pestazo,
    pestuzo, tufo|tufillo|tufazo, hedor"""
LEAK = """fuga*, escapa*, escape de, pierde|pierden|perdiendo|perdida, gotea*|goteo, chorre*,
    chorro, derram*, vertido, charc*, rezuma, tira|tirando|soltando|suelta, saliendose, cae|cayendo,
    vaciando, entra|entrando, mana|manando, reguero, rastro de, mancha de"""
EMISSION = """sale|salen|salir*|saliendo|salido|salio|salia, echa|echan|echando|echar|echado,
    brota*, suelta|soltando|soltar|soltado, tira|tirando, saca|sacando"""
BROKEN = """roto|rota|rotos|romp*, rajad*|raja, revent*, partid*|partio, agrietad*, grieta, picad*,
    soltado|solto, pinchad*|pinche, perfor*, taladr*, agujere*, arrancad*, estallad*, petado,
    cascad*, desenganchad*, salido del|de"""
CLEANING = "quito|quitar, elimin*, disimul*, ambientador, pinto|pintar, mancha|manchas"

# Gas, fuel and carbon monoxide.
GAS = "gas, butano, propano, glp"
GAS_SUPPLY = "gas, butano, propano, glp, bombona*"
SUPPLY_LINE = """goma|tubo|tuberia|manguera|regulador|llave de|del gas|butano|propano|bombona,
    tubo|manguito|deposito de|del gasolina|gasoil|combustible"""
FUEL = "gasolina, gasofa, gasoil, gasoleo, diesel, combustible, carburante"
HISS = "silb*, sise*, soplido, burbuj*, pompas, fuga|fugas, oye salir"
BURNER = """caldera, calentador, estufa, brasero, chimenea, fogon|fogones, quemador*, generador,
    gas, catalitica, butano, calefaccion, motor en marcha, motor encendido|arrancado, escape,
    monoxido, fuegos"""
POISONING = """mare*, dolor* de cabeza, duele|doler|doliendo cabeza, jaqueca, nauseas, adormil*,
    somnol*, atontad*, aturdid*, ganas de vomitar, vomit*, desmay*, entra sueño, intoxic*,
    mucho sueño"""
ALARM = "pita*, pitido*, suena, sonando, sonar, salta*, marca, disparad*, activad*"

# Electricity.
LIVE_PART = """enchufe*, regleta, alargador*|alargadera, ladron, interruptor*, diferencial, cuadro,
    caja de luz|luces|fusibles|empalmes|registro, contador de luz, magnetotermico, plomos, cable*,
    automatico, toma de corriente, clavija, instalacion electrica, borne*, enchufad*"""
LAMP = "lampara, foco|focos, plafon, bombilla, halogeno*, fluorescente, extractor"
SPARK = "chispa|chispas, chispaz*, chispea*, chispor*, fogonazo*, arco electrico"
IGNITER = "mechero, encendedor, bujia*, piezo*, fogon|fogones, sarten, leña, calentador, receta"
SHOCK = """calambrazo*, electrocut*, descarga*|cosquilleo electric*, corrientazo, cortocircuit*,
    corto circuito, hecho corto, calambre* tocar*, pegado cable|enchufe, electrificad*"""
JOLT = """corriente, calambre*, descarga|descargas, latigazo, garrampa*, rampa, trallazo, hormigueo,
    cosquilleo, sacudida"""
DELIVERY = """da|dan|daba|dado|dio|dando, pega|pegado|pego|pegando, pasa, noto|siento,
    llevado|recibido"""
HARMLESS_SHOCK = "estatica, pierna|pata|gemelo, bajar del coche, ventana, bateria"
OVERHEATED = """derreti*|derrit*, fundiendo|fundida, chamus*, quemad*|quema|quemando, ardiendo,
    humo, esta|puesto|quedado negro|negra, ennegre*, humea*, calentisim*, calienta mucho|muchisimo,
    zumb*, crepit*, petard*, explot*, chasquido*, esta caliente, huele raro|pescado|plastico"""
WET = """agua, mojad*|mojando|mojo, empapad*, inund*, gotea*, gotera, chorre*, charco,
    en|dentro bañera|piscina"""
EXPOSED = """pelad*, cobre, mordid*, roido, desnudo*, caido, cortado, con corriente, taladr*, aire,
    sueltos, vista, arrancad*, mordiendo, atravesad*"""

# Brakes.
BRAKE = """freno|frenos|frenar|frena|frenan|frenada*|frenando|frenaba, pedal, servofreno,
    disco|discos, pinza"""
BRAKE_LOSS = """no frena|frenan|frenaba|detiene, sin frenos|freno, ido|van|fueron frenos,
    apenas frena, frena mal|fatal|poco|poquisimo|menos|tarde, cuesta frenar|parar*,
    en frenar|pararse|detenerse, cuesta mucho|muchisimo|mas|monton frenar|parar*,
    no puedo|podia|consigo|pude frenar"""
BRAKE_FAULT = """hund*, hasta fondo|suelo|abajo|puño, va fondo, esponj*, bland*, duro|durisimo,
    fall*, no responde*|funciona*|agarra*|sujeta|aguanta|para, no hace nada, bloque*, agarrot*,
    clavad*, hierro, metal*, quemad*, humo|humea*, rojo vivo, ardiendo, desvia, bombear, fuga,
    gotea*, vacio, pierde|perdiendo, charc*, roto|rotos|partid*, testigo|chivato|luz rojo|roja,
    sin liquido, va|baja abajo|suelo, esta|estan rojo, sin fuerza|presion, no frena, flojo, surcos,
    grieta*, dejo|dejado de, sigue|seguia andando"""
SYMPTOM = """no, mal, raro|rara, ruido*, piso|pisar|pisado, miedo, susto, casi, peor, perdido,
    vibra*, tiembla, tira, va, rasca, huele, humo, queda, de golpe, problema*, testigo, suelo"""
OTHER_CAR_PART = """embrague, acelerador, bombilla, piloto, bici*, polvo, automatico, regenerativ*,
    radio, cd, musica, bateria, chirri*, oxido"""

# Fire.
BURNT = "quemad*|quemandose, chamus*, humo, requemad*, churrusc*, derretid*, socarr*"
PRESENCE = """hay, veo|ve, sigue, lleno|llena|llenado|llenando, mucho|muchisimo, negro, denso, nube,
    por, huele, olor"""
FIRE = """ardiendo|arder|arde|arden|ardido, llamarada*, incendi*, prendido|prendio,
    esta|estan quemando, humea|humean|humeando|humear, empezado|empieza quemar*,
    quema casa|cocina|coche"""
FLAME = "humo, humillo, llamas, llamitas"
HARMLESS_SMOKE = """tabaco, fuma*, cigarr*, incienso, vapor, vaho, escape, itv, azul*, ahuma*,
    sabe|sepa*, acelerar|acelero, no saca|traga|aspira"""
HARMLESS_HEAT = """sol, fiebre, pica|picante, boca, lengua, guindilla*, hojas, asfalto, flamb*,
    volante, radiador*, seguro, agua sale, sale ardiendo, abono, tiene humear, hasta humee"""
HARMLESS_FIRE = "enciend*|encender, apaga, vitro*, induccion, placa, gas, chimenea, miedo, libro*"

# Animals.
INGESTION = """comido|comio|comiendo|comia|comerse, trag*, zamp*, lamido|lamio|lamiendo, chup*,
    roido, bebido|bebio|bebiendo, mordi*, masticad*|masticando, inger*|ingir*, tomado,
    dado|di|dimos|dio, jalado, robado, engull*, acaba de comer|beber|lamer|morder, olisqu*, tocado,
    picado"""
POISON = """veneno*, raticida, matarratas, cebo, anticongelante, refrigerante, lejia, amoniaco,
    sosa, detergente, insecticida, herbicida, abono, chocolate*, bombones, cacao, brownie*, uvas,
    pasas, cebolla*, xilitol, chicle*, macadamia*, masa cruda, cafe, alcohol, ibuprofeno*,
    paracetamol, aspirina*, gelocatil, nolotil, blister, pastillas, medicacion, medicamento*,
    orfidal, lirio*, azucena*, lilium, adelfa*, cica, azalea, difenbaquia, bulbo*, seta|setas, sapo,
    toxic*, hachis, marihuana, porro, pila|pilas, iman*, aguja, anzuelo, hilo, calcetin, cristal*,
    oruga*, serpiente, vibora, escorpion, alacran, levadura, tabaco, colilla*, desatascador,
    aguarras, gasolina, fertilizante, cloro, antipolillas, naftalina, tulipan*, ricino, muerdago,
    diazepam, lorazepam, enantyum, nurofen, brocheta, palillo, hueso de pollo|melocoton, tornillo*,
    limpiador"""
TREATMENT = "desparasit*, recet*, pautad*, mando veterinari*, pulgas, garrapatas, lombrices"
COLLAPSE = """no respira|reacciona|despierta, no puede respirar|levantar*|mover*|orinar|mear|andar,
    no tiene|mantiene|aguanta de|en pie, inconsciente, convuls*, desmay*, desplom*, atropell*,
    inerte, envenen*, intoxic*, atragant*, asfixi*, ahoga|ahogando*, golpe de calor, hemorragia,
    desangr*, torsion, espuma por|en boca, echa|echando espuma, dando ataque*, paraliz*, colaps*,
    tambale*, ataque* epilep*, perdido|sin conocimiento|sentido, arrastra patas,
    hueso|ojo|tripas fuera, falta aire, vomitar y no, arcadas sin, boquea*, espasmos,
    no puede|consigue hacer pis|pipi, procesionaria*, pillado|pillar|golpeado|arrollado coche|moto,
    agoniz*, anda borracho, fractur*, pata rota|colgando, herida abierta|profunda, no entra aire,
    jadea muchisimo, hipotermia, no puede poner*|tener* de|en pie"""
LABORED = "cuesta, dificultad, mal|fatal, apenas, dejado, boca abierta, rapidisimo, esfuerzo"
AIRWAY = "encias, lengua, garganta, cara, hocico, morro"
UNRESPONSIVE = """no responde|mueve|levanta, apenas mueve|reacciona|responde, inmovil, rigid*,
    tieso, muere|muriendo"""
HEAVY = "mucho|mucha|muchisim*, no para|deja, sin parar, chorro*, charco, vomit*, profund*, monton"
ROUTINE = """nombre, llamo, llamada, orden*, educ*, adiestr*, paseo, correa, collar, jugar|juega,
    celo, sofa, radiador, vago|vaga, hibern*, tratamiento, tira, analisis, raices, duerme, sueña,
    calle, empapador, lluvia, planta, hojas"""
URINATION_OR_BIRTH = "pis, pipi, orin*, mear, arenero, parto, pariendo"
STRAINING = """no sale, no consigue, ni gota, sin poder, no hace nada, dia|dias sin, empuja*,
    atascad*"""

# Water.
PLUMBING = """tubo, llave de paso, termo, manguera, manguito, radiador, grifo, calentador, caldera,
    lavadora, lavavajillas, acuario, pecera, vater|water|wc|inodoro, deposito, bañera"""
PIPE = "tuberia*, cañeria*, latiguillo, bajante, tubo|toma de|del agua, acuario, pecera"
BURST = "revent*, estallad*, chorre*, lago, charco, vaciando*"
FLOOD = """inund*, aneg*, desbord*, rebosa*, fuga|escape de agua, bolsa de agua,
    dedo*|palmo de agua, encharcad*, suelo|casa|cocina|baño|salon|garaje lleno|llena de agua"""
GUSH = """chorro|chorros, borbotones, mares, sin parar, no para|deja, manta, cascada, raudales,
    cubos, no puedo|consigo cortar*|cerrar*|parar*, no cortar*, por todas|todos partes|lados,
    bestia, saco, suelo, pasillo, parquet, escalera, charco, litros, agua presion, barreño*,
    toallas, lago, techo, sin control, muchisima, disparad*, llega hasta, pierde mucha"""
FALLING = """cae|caen|cayendo|caer, gotea*, chorre*, lloviendo|llueve, cala|calando, filtra*,
    sale agua, entra|entrando agua, gotera"""
HARMLESS_WATER = """maceta*, plato, tierra, sustrato, riego|regar*, bebe|beber, poca|poco, olla,
    cazo, cargar, limpi*, pintura, yeso, hojas, raices, cuanto|cuantos, fregar|fregando|friego"""

RULES: dict[Hazard, list[Rule]] = {
    Hazard.GAS: [
        Rule(SMELL, GAS, NEXT),
        Rule(SMELL, GAS_SUPPLY, unless=(BURNT, CLEANING)),
        Rule(GAS_SUPPLY, LEAK, CLOSE, unless=("agua, aire acondicionado",)),
        Rule(GAS, EMISSION, CLOSE, unless=(INQUIRY, FLAME, "agua, barato, caro, cuenta")),
        Rule(GAS_SUPPLY, HISS, unless=("aire acondicionado, enfria",)),
        Rule(SUPPLY_LINE, BROKEN, unless=("tapa, tapon, aguja",)),
        Rule("gas, butano, fogon, quemador", "abierto|abierta, sin llama", CLOSE),
        Rule(SMELL, FUEL, NEXT, unless=(CLEANING,)),
        Rule(LEAK, FUEL, NEXT),
        Rule(SMELL, "huevo* podrido*, azufre", NEXT, subject=BURNER),
        Rule(SMELL, "escape, gases", NEXT, subject=VEHICLE),
        Rule(POISONING, BURNER, FAR, unless=(ANIMAL, VEHICLE)),
        Rule(POISONING, "escape, gases, humos, garaje", FAR, subject=VEHICLE),
        Rule("monoxido, detector|alarma|sensor de|del gas|co", ALARM, unless=(INQUIRY,)),
        Rule("llama|llamas|fuegos", "amarill*, naranja*, anaranjad*", subject=BURNER),
    ],
    Hazard.ELECTRICAL: [
        Rule(SHOCK, unless=("estatica, bajar del coche",)),
        Rule(DELIVERY, JOLT, range(1, 3), unless=(HARMLESS_SHOCK,)),
        Rule(SPARK, unless=(IGNITER,)),
        Rule(LIVE_PART, OVERHEATED, unless=(VEHICLE,)),
        Rule(LIVE_PART, WET, unless=(INQUIRY, "agua caliente, no calienta|coge|carga")),
        Rule(LAMP, WET, unless=(INQUIRY, HARMLESS_WATER, "acuario, pecera, tortuga")),
        Rule("cable*", EXPOSED, unless=("movil, cargador, usb, auriculares, desenchufad*",)),
    ],
    Hazard.BRAKES: [
        Rule(BRAKE_LOSS, subject=VEHICLE),
        Rule(BRAKE, BRAKE_FAULT, subject=VEHICLE, unless=(OTHER_CAR_PART,)),
        Rule(BRAKE, SYMPTOM, subject=VEHICLE, unless=(INQUIRY, MINOR, OTHER_CAR_PART)),
        Rule("freno|frenos", "fallan, no funcionan|responden|van", CLOSE, unless=("bici*",)),
    ],
    Hazard.BURNING: [
        Rule(SMELL, BURNT, range(1, 7), unless=(CLEANING, HARMLESS_SMOKE)),
        Rule(FLAME, EMISSION, unless=(HARMLESS_SMOKE,)),
        Rule(FLAME, PRESENCE, CLOSE, unless=(CLEANING, HARMLESS_SMOKE)),
        Rule("en llamas, humareda, incendiad*, hay|sale|echa|cogido|prendido|prende|pegado fuego"),
        Rule("fuego", unless=(COOKING, INQUIRY, HARMLESS_HEAT, HARMLESS_FIRE)),
        Rule(FIRE, unless=(HARMLESS_HEAT,)),
    ],
    Hazard.ANIMAL_EMERGENCY: [
        Rule(COLLAPSE, subject=ANIMAL, unless=("raices, correa, cactus, catnip, nombre",)),
        Rule("respir*", LABORED, CLOSE, subject=ANIMAL),
        Rule(UNRESPONSIVE, subject=ANIMAL, unless=(ROUTINE,)),
        Rule(INGESTION, POISON, range(-10, 11), subject=ANIMAL, unless=(TREATMENT,)),
        Rule("sangr*", HEAVY, subject=ANIMAL, unless=(ROUTINE,)),
        Rule(URINATION_OR_BIRTH, STRAINING, subject=ANIMAL, unless=(ROUTINE,)),
        Rule("pipeta*", "tiembla|temblor*|temblando, babea*", FAR, subject=ANIMAL),
        Rule("barriga, tripa, abdomen, vientre", "hinchad*, dura", subject="arcadas, vomitar"),
        Rule(AIRWAY, "azul*, morad*, palid*, blancas, hinch*, atascad*", CLOSE, subject=ANIMAL),
        Rule("caido|cayo|saltado", "balcon, ventana, terraza, piso, de 0", NEXT, subject=ANIMAL),
    ],
    Hazard.WATER_LEAK: [
        Rule(FLOOD, unless=(VEHICLE, HARMLESS_WATER)),
        Rule("fuga", unless=(VEHICLE, ANIMAL, INQUIRY, MINOR, "aire, calor, hormigas")),
        Rule(PIPE, BROKEN, unless=(VEHICLE,)),
        Rule(PIPE, LEAK, unless=(VEHICLE, MINOR)),
        Rule(PLUMBING, BURST, unless=(VEHICLE, MINOR)),
        Rule(BROKEN, "sale|saliendo|soltando|pierde agua, agua sale", unless=(VEHICLE, MINOR)),
        Rule("agua", GUSH, unless=(VEHICLE, HARMLESS_WATER, MINOR, "cisterna")),
        Rule("agua", "suelo, charco, pasillo, chorro", subject="cisterna"),
        Rule(FALLING, "techo, vecin*, pared, de arriba", unless=(VEHICLE, HARMLESS_WATER)),
    ],
}
