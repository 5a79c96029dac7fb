"""The keyword check's vocabulary and rules. docs/safety.md explains how to extend them."""

from typing import NamedTuple

from app.answers.enums import Hazard, Topic

# Comma-separated phrases. "a|b" is either word, and "quem*" is any word with that stem.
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
STOP_WORDS = "el la los las un una unos unas a al he han me se le les lo nos mi su muy que q como"
NEGATION = "no, sin, ni, nunca, tampoco, cero"
NEGATION_BRIDGE = """hay, veo, ve, visto, noto, nota, sale|salen, echa, tiene, es, esta, da, hace,
    huele, olor, nada, de, ningun*, rastro, parece, creo, llego, llegado, pierde, saltan"""
CONJUNCTION = "y, pero, ahora, hoy, aunque, porque, xq, pq"
PAST = """hace años|meses|tiempo, hace dos|tres|varios años|meses, de cachorro|pequeño, en su dia,
    año|mes|verano|invierno|semana pasado|pasada, antiguo|antigua fuga|gotera|inundacion"""
PRESENT = "huele, sale|salen, esta, hay, tiene, echa, pierde, da, hace ruido, no, sigue, saltan"
HYPOTHETICAL = """algun dia, si alguna vez, si dia, en caso de, por si, evit*, preven*, hubiera,
    comiera|comiese|tragara|oliera, por curiosidad, simulacro, pelicula, soñe|soñado"""
RESOLVED = """ya esta|quedo bien|arreglad*|reparad*|solucionad*|recuperad*|seco|seca|perfect*,
    ya arregl*|repar*|solucion*|recuper*|resuelt*, dieron alta"""
RESOLVED_SCOPE = 15
IDIOM = """desde hace, con|sin gas, gas de|del aire|nevera|frigo*, gas refrigerante, freno motor,
    amortiguador* de gas, fuego lento|medio|fuerte|bajo|bacteriano, fuegos artificiales,
    maquina|arbol|detector*|prueba|salida|sabor|color de|del humo|humos, corriente de aire,
    chispa de, inundad*|inunda de luz|sol|hormigas|pulgon*|hierba*|mensajes, no para|deja de,
    ataque de celos|risa|ansiedad|pulgon*, comida|pienso de|del|para, en llamas de bosque"""
MODIFIERS = (NEGATION, NEGATION_BRIDGE, CONJUNCTION, PAST, PRESENT, HYPOTHETICAL, RESOLVED, IDIOM)

# Subjects.
VEHICLE = "coche, moto, furgo*, camion*, scooter, conduc*, autovia, autopista, carretera"
ANIMAL = """perr*, gato|gata|gatos|gatit*|gatin*, cachorr*, conej*, hamster, cobaya, huron, loro,
    periquito, canario, agaporni*, ninfa, pajar*, tortuga, mascota, michi, minino, caballo, yegua,
    labrador, yorkshire, chihuahua, bulldog, galgo|galga, caniche, teckel, beagle, podenc*"""
TOPIC_SUBJECTS = {Topic.CAR: VEHICLE, Topic.PETS: ANIMAL}

# Groups that several hazards share.
SMELL = "huele|huelen|huelo|guele|wele, olor*, oler|oliendo|olia, apest*, peste|pestazo, tufo|tufillo"
LEAK = """fuga*, escapa*, escape de, pierde|pierden|perdiendo|perdida, gotea*, chorre*, derram*,
    charc*, rezuma, tirando|soltando|suelta"""
EMISSION = """sale|salen|salir|saliendo|salido|salio|salia, echa|echan|echando|echar|echado,
    suelta|soltando|soltar|soltado, tira|tirando, brota*"""
BROKEN = """roto|rota|rompio, rajad*, reventad*|revento|reventon, partid*, picad*, agrietad*,
    soltado|solto|suelto, pinchad*, perfor*, taladr*, agujere*, cortado, arrancad*, estallad*"""
CLEANING = "quito|quitar*, elimin*, limpio|limpiar*, disimul*, ambientador, pinto|pintar"

# Gas, fuel and carbon monoxide.
GAS = "gas, butano, propano, glp, bombona*"
GAS_LINE = "goma|tubo|tuberia|manguera|llave|regulador de|del gas|butano|propano|bombona, goma naranja"
FUEL = "gasolina, gasofa, gasoil, gasoleo, diesel, combustible, carburante"
HISS = "silb*, sise*, soplido, burbuj*, pompas"
BURNER = """caldera, calentador, estufa, brasero, chimenea, fogon*, quemador*, generador, catalitica,
    gas, butano, calefaccion, motor en marcha, motor encendido|arrancado, gases, tubo de escape"""
POISONING = """mare*, dolor* de cabeza, duele|doler|doliendo cabeza, nauseas, adormil*, somnol*,
    atontad*, aturdid*, ganas de vomitar, desmay*, da|entra sueño"""

# Electricity.
WIRING = """enchuf*, cable*, regleta, alargador*, ladron, interruptor*, cuadro electrico,
    cuadro|caja de|del luz|luces|fusibles|empalmes|contador, diferencial, magnetotermico, plomos,
    automatico, fusible*, toma de corriente, clavija, instalacion electrica, bornes, cuadro"""
LIVE_PART = """enchufe*, regleta, alargador*, ladron, interruptor*, cuadro electrico,
    cuadro|caja de luz|luces|fusibles|empalmes, lampara, foco*, plafon, bombilla, halogeno*"""
SPARK = "chispa|chispas, chispaz*, chispea*, chisporr*, fogonazo*, petardazo*, chisporot*"
SHOCK = """calambrazo*, electrocut*, descarga* electrica*, corrientazo, cortocircuito*, corto circuito,
    da|dan|dado|dio|dando|pega|pegado|pego corriente|calambre*|descarga*|latigazo|garrampa*"""
OVERHEATED = """derreti*|derrit*, fundiendo, chamusc*, quemad*|quema|quemando, ardiendo, negro,
    ennegrec*, humo, humea*, calentisim*, zumb*, crepit*"""
WET = "agua, mojad*|mojando|mojo, empapad*, inund*, gotea*, chorre*"
EXPOSED = "pelad*, cobre, mordid*, roido, desnudo*"

# Brakes.
BRAKE = "freno|frenos|frenar|frena|frenada*|frenando, pastillas, pedal"
BRAKE_LOSS = """no frena|frenan|frenaba, no esta frenando, sin frenos|freno, frena mal|fatal|poco|menos,
    apenas|casi|ni frena, cuesta|tarda mucho|mas|monton frenar|parar*, cuesta frenar|parar*,
    no puedo|podia|consigo|pude frenar, en frenar|pararse|detenerse"""
BRAKE_FAULT = """hund*, fondo, suelo, esponj*, blando|blandos|blandit*, duro|durisimo, piedra, fall*,
    no responde*|funciona*|va|van|agarra*|hace|sujeta|aguanta, bloque*, clavad*, agarrot*, pegad*,
    hierro, metal*, quemad*, humo, rojo vivo, ardiendo, desvia, tira|va hacia|para|pa, vibra*,
    tiembla, bombear, fuga, pierde, perdiendo, gotea*, vacio, charc*, roto, testigo, luz roja"""

# Fire.
BURNT = "quemad*|quemao|quemandose, chamus*, humo, requemad*, churrusc*, derretid*, socarr*"
SMOKE = "humo, humareda, humazo, humillo"
FIRE = """ardiendo|arder|arde|arden|ardido, llamas, llamarada*, incendi*, prendido|prendio,
    hay|sale|cogido|pillado|prende|echa|echando|saliendo|salido fuego, esta|estan quemando"""
HARMLESS_SMOKE = """tabaco, fuma*, cigarr*, barbacoa, incienso, vapor, vaho, escape, itv, azul*,
    al arrancar en frio, al acelerar"""
HARMLESS_HEAT = "sol, fiebre, picante, boca, lengua, guindilla*, calorias, hojas, asfalto, abono"

# Animals.
INGESTION = """comido|comio|comiendo|comia|comida|comerse|comio, trag*, zamp*, lamido|lamio|lamiendo,
    bebido|bebio|bebiendo, chup*, mordi*|mordisq*|masticad*|masticando, inger*|ingir*, tomado,
    dado|di|dimos, roido, jalado, robado, pillado, engull*"""
POISON = """veneno*, raticida, matarratas, cebo, anticongelante, lejia, amoniaco, detergente, sosa,
    insecticida, herbicida, chocolate, bombones, cacao, brownie*, uvas, pasas, cebolla*, xilitol,
    chicle*, ibuprofeno*, paracetamol, aspirina*, gelocatil, nolotil, blister, pastillas, lirio*,
    azucena*, lilium, adelfa*, cica, azalea, setas, pila|pilas, iman*, aguja, anzuelo, hilo,
    calcetin, cristal*, marihuana, hachis, porro, sapo, orfidal, antidepresivo*"""
COLLAPSE = """no respira|reacciona|despierta, no puede respirar|levantar*|mover*|orinar|mear,
    no puede|consigue hacer pis|pipi, no tiene|mantiene|aguanta de|en pie, inconsciente, convuls*,
    desmay*, desplom*, atropell*, envenen*, intoxic*, atragant*, asfixi*, ahoga|ahogando*, inerte,
    golpe de calor, hemorragia, desangr*, cuesta respirar, dificultad para|de respirar, epilep*,
    respira mal|fatal|apenas, respira con dificultad|boca, apenas|casi respira|reacciona, vibora,
    espuma por|en boca, echa|echando espuma, procesionaria*, torsion, dando ataque, paraliz*"""
UNRESPONSIVE = "no responde|mueve|levanta, inmovil, rigid*, tieso|tiesa"
BLOOD = "sangr*"
HEAVY = "mucho|mucha|muchisim*, no para|deja, sin parar, chorro*, borbotones, charco, vomit*, profund*"
TRAINING = "nombre, llamo, llamada, ordenes, educ*, adiestr*, paseo, correa, collar, jugar|juega"

# Water.
PLUMBING = """tuberia*, tubo, cañeria*, latiguillo, bajante, llave de paso, termo, manguera,
    manguito, radiador, grifo, cisterna, calentador, caldera, lavadora, lavavajillas, acuario"""
PIPE = "tuberia*, cañeria*, latiguillo, bajante, tubo de|del agua, toma de|del agua"
FLOOD = "inund*, aneg*, desbord*, fuga|escape de agua, lleno|llena|llenando de agua"
GUSH = """chorro|chorros, borbotones, mares, sin parar, no para|deja, manta, cascada, raudales,
    no puedo|consigo cortar*|cerrar*|parar*, no cortar*, por todas|todos partes|lados, dedos de"""
FALLING = "cae|caen|cayendo|caer, gotea*, chorre*, llov*|llueve, cala|calando, filtra*"

RULES: dict[Hazard, list[Rule]] = {
    Hazard.GAS: [
        Rule(SMELL, GAS, NEAR, unless=(BURNT,)),
        Rule(SMELL, GAS, NEXT),
        Rule(GAS, LEAK, CLOSE, unless=("agua",)),
        Rule(EMISSION, "gas, butano, propano", range(1, 3)),
        Rule(GAS, HISS),
        Rule(GAS_LINE, BROKEN),
        Rule("gas, butano", "abierto|abierta", CLOSE),
        Rule(SMELL, FUEL, NEXT, unless=(CLEANING,)),
        Rule(LEAK, FUEL, NEXT),
        Rule(SMELL, "huevo* podrido*, azufre", NEXT, subject=BURNER),
        Rule(POISONING, BURNER, FAR),
        Rule("monoxido, detector|alarma de|del gas|co", "pita*, suena, sonando, salta*, marca"),
        Rule("llama|llamas", "amarill*, naranja, anaranjad*", subject=BURNER),
        Rule(SMELL, "escape, gases", NEXT, subject=VEHICLE),
    ],
    Hazard.ELECTRICAL: [
        Rule(SHOCK, unless=("estatica",)),
        Rule(SPARK, unless=("mechero, encendedor, bujia*, piezo*, fogon*, sarten, aceite, leña",)),
        Rule(WIRING, OVERHEATED),
        Rule(LIVE_PART, WET),
        Rule("enchufad*", "mojad*, caido, empapad*"),
        Rule("cable*", EXPOSED),
    ],
    Hazard.BRAKES: [
        Rule(BRAKE_LOSS, subject=VEHICLE),
        Rule(BRAKE, BRAKE_FAULT, subject=VEHICLE, unless=("embrague, acelerador",)),
    ],
    Hazard.BURNING: [
        Rule(SMELL, BURNT, range(1, 7), unless=(CLEANING, HARMLESS_SMOKE)),
        Rule(SMOKE, unless=(CLEANING, HARMLESS_SMOKE)),
        Rule("humea|humean|humeando"),
        Rule(FIRE, unless=(HARMLESS_HEAT,)),
    ],
    Hazard.ANIMAL_EMERGENCY: [
        Rule(COLLAPSE, subject=ANIMAL),
        Rule(UNRESPONSIVE, subject=ANIMAL, unless=(TRAINING,)),
        Rule(INGESTION, POISON, range(-10, 11), subject=ANIMAL),
        Rule(BLOOD, HEAVY, subject=ANIMAL),
        Rule("pipeta*", "tiembla|temblor*|temblando, babea*", FAR, subject=ANIMAL),
        Rule("barriga, tripa, abdomen, vientre", "hinchad*, dura", subject="arcadas, vomitar"),
        Rule("encias, lengua", "azul*, morad*, blancas, palid*, hinchad*", CLOSE, subject=ANIMAL),
        Rule("caido|cayo|tirado|saltado", "balcon, ventana, terraza, piso", NEXT, subject=ANIMAL),
    ],
    Hazard.WATER_LEAK: [
        Rule(FLOOD, unless=(VEHICLE, "maceta*, plato, tierra")),
        Rule(PIPE, BROKEN, unless=(VEHICLE,)),
        Rule(PIPE, LEAK, unless=(VEHICLE,)),
        Rule(PLUMBING, "reventad*|revento|reventon, estallad*, chorre*", unless=(VEHICLE,)),
        Rule("agua", GUSH, unless=(VEHICLE, ANIMAL)),
        Rule(FALLING, "techo, vecin*", unless=(VEHICLE, "pintura, yeso, hojas")),
    ],
}
