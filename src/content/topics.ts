import type { Topic } from '../api/types';

interface TopicTexts {
  name: string;
  tagline: string;
  prompt: string;
  hint: string;
  placeholder: string;
}

export const TOPIC_ORDER: Topic[] = [
  'car',
  'home',
  'plants',
  'pets',
  'sell',
  'cook',
];

export const TOPICS: Record<Topic, TopicTexts> = {
  car: {
    name: 'Coche',
    tagline: 'Ruidos y averías',
    prompt: '¿Qué le pasa a tu coche?',
    hint: 'Dinos el modelo, qué notas y cuándo ocurre.',
    placeholder:
      'Al arrancar en frío suena un chirrido agudo que se quita a los pocos minutos.',
  },
  home: {
    name: 'Hogar',
    tagline: 'Fugas, luz y arreglos',
    prompt: '¿Qué falla en tu casa?',
    hint: 'Dinos qué es, dónde está y desde cuándo pasa.',
    placeholder: 'El grifo de la cocina gotea aunque lo cierre bien.',
  },
  plants: {
    name: 'Plantas',
    tagline: 'Hojas, plagas y riego',
    prompt: '¿Qué le pasa a tu planta?',
    hint: 'Dinos qué planta es, dónde está y cada cuánto la riegas.',
    placeholder:
      'A mi monstera se le están poniendo amarillas las hojas de abajo.',
  },
  pets: {
    name: 'Mascotas',
    tagline: 'Síntomas y cuidados',
    prompt: '¿Qué le pasa a tu mascota?',
    hint: 'Dinos qué animal es, su edad y desde cuándo está así.',
    placeholder:
      'Mi perro, de 4 años, se rasca mucho las orejas y sacude la cabeza.',
  },
  sell: {
    name: 'Vender',
    tagline: 'Precio y anuncio',
    prompt: '¿Qué quieres vender?',
    hint: 'Dinos qué es, la marca, los años que tiene y cómo está.',
    placeholder:
      'Sofá gris de tres plazas, cuatro años, sin manchas y con fundas lavables.',
  },
  cook: {
    name: 'Cocina',
    tagline: 'Cena con lo que hay',
    prompt: '¿Qué hay en tu nevera?',
    hint: 'Dinos qué tienes, cuántos sois y si hay alergias.',
    placeholder:
      'Tengo huevos, calabacín y queso. Somos dos y tengo 20 minutos.',
  },
};
