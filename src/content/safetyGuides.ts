import type { Hazard, Question, Topic } from '../api/types';

export interface SafetyGuide {
  title: string;
  steps: string[];
  action: 'callEmergency' | 'findVet' | null;
}

const GUIDES: Record<Hazard, SafetyGuide> = {
  gas: {
    title: 'Sal y llama desde fuera',
    steps: [
      'No toques interruptores ni enciendas nada.',
      'Cierra la llave del gas y abre las ventanas.',
      'Salid todos y llama al 112 desde la calle.',
    ],
    action: 'callEmergency',
  },
  electrical: {
    title: 'Corta la luz',
    steps: [
      'Baja el interruptor general, salvo que el cuadro esté mojado o eche chispas.',
      'No toques el aparato ni a quien esté en contacto con él.',
      'Llama a un electricista. Si hay heridos o humo, al 112.',
    ],
    action: 'callEmergency',
  },
  brakes: {
    title: 'Deja de conducir',
    steps: [
      'Para en un lugar seguro. Si no frena, reduce marchas y usa el freno de mano poco a poco.',
      'Pon las luces de emergencia y la baliza V-16.',
      'Llama a la grúa. Si hay humo o fuego, aléjate y llama al 112.',
    ],
    action: 'callEmergency',
  },
  burning: {
    title: 'Apágalo y aléjate',
    steps: [
      'Corta la luz o el fuego, si puedes hacerlo sin riesgo.',
      'Si arde una sartén, tápala. Nunca eches agua.',
      'Si hay humo o llamas, sal, cierra la puerta y llama al 112.',
    ],
    action: 'callEmergency',
  },
  animal_emergency: {
    title: 'Llama ya al veterinario',
    steps: [
      'Llama a un veterinario de urgencias y sal hacia allí.',
      'No le des leche ni medicinas, ni le hagas vomitar.',
      'Si ha tragado algo, lleva el envase o la planta.',
    ],
    action: 'findVet',
  },
  water_leak: {
    title: 'Cierra el agua',
    steps: [
      'Cierra la llave de paso general.',
      'Si el agua llega a enchufes, corta la luz desde un sitio seco.',
      'Llama a un fontanero o a tu seguro de hogar.',
    ],
    action: null,
  },
};

const CAR_FIRE_GUIDE: SafetyGuide = {
  title: 'Para y apaga el motor',
  steps: [
    'Detente en un lugar seguro y quita el contacto.',
    'No abras el capó. Salid todos y alejaos del tráfico.',
    'Si hay humo o fuego, llama al 112. Si no, a la grúa.',
  ],
  action: 'callEmergency',
};

const CAR_GUIDES: Partial<Record<Hazard, SafetyGuide>> = {
  gas: {
    title: 'Para y apaga el motor',
    steps: [
      'Detente en un lugar seguro y no vuelvas a arrancar.',
      'No fumes. Salid todos y alejaos del tráfico.',
      'Llama a la grúa. Si alguien se marea, llama al 112.',
    ],
    action: 'callEmergency',
  },
  burning: CAR_FIRE_GUIDE,
  electrical: CAR_FIRE_GUIDE,
};

const GENERAL_GUIDE: SafetyGuide = {
  title: 'Puede ser peligroso',
  steps: [
    'Para lo que estés haciendo y aléjate del peligro.',
    'Llama al profesional que te indicamos abajo.',
    'Si alguien corre peligro, llama al 112.',
  ],
  action: 'callEmergency',
};

export interface Situation {
  hazard: Hazard;
  label: string;
}

/** What "¿Hay peligro ahora?" offers. A topic without situations has no such link. */
export const SITUATIONS: Record<Topic, Situation[]> = {
  car: [
    { hazard: 'brakes', label: 'Fallan los frenos' },
    { hazard: 'burning', label: 'Humo u olor a quemado' },
    { hazard: 'gas', label: 'Olor a combustible' },
  ],
  home: [
    { hazard: 'gas', label: 'Huele a gas' },
    { hazard: 'electrical', label: 'Chispas o calambres' },
    { hazard: 'burning', label: 'Humo o fuego' },
    { hazard: 'water_leak', label: 'Fuga de agua' },
  ],
  pets: [
    {
      hazard: 'animal_emergency',
      label: 'No responde, se ahoga o ha comido algo tóxico',
    },
  ],
  plants: [],
  sell: [],
  cook: [],
};

export function getHazardGuide(topic: Topic, hazard: Hazard): SafetyGuide {
  return (topic === 'car' && CAR_GUIDES[hazard]) || GUIDES[hazard];
}

export function getSafetyGuide({
  topic,
  hazard,
  answer,
}: Question): SafetyGuide | undefined {
  if (hazard) {
    return getHazardGuide(topic, hazard);
  }
  return answer?.safetyFlag ? GENERAL_GUIDE : undefined;
}
