import { createAnswer, createQuestion } from '../../test/fixtures';
import { formatShareText } from './shareText';

function share(questionOverrides = {}, answerOverrides = {}) {
  const answer = createAnswer(answerOverrides);
  return formatShareText(
    createQuestion({ ...questionOverrides, answer }),
    answer,
  );
}

test('lists every section in order, as plain text', () => {
  expect(share()).toBe(`Atino · Coche
«Suena un chirrido al arrancar»

CAUSA MÁS PROBABLE
La correa patina
En frío está más rígida y resbala.

TAMBIÉN PODRÍA SER
• Tensor gastado

GRAVEDAD
Leve
Puedes seguir conduciendo

QUÉ PUEDES HACER TÚ
1. Mira si tiene grietas.
2. Arranca sin el aire acondicionado.

CUÁNDO LLAMAR A UN PROFESIONAL
Taller mecánico
Este mes.

PRECIO ORIENTATIVO EN ESPAÑA
60 – 140\u00a0€
Con mano de obra.

QUÉ PREGUNTAR EN EL TALLER
• ¿Basta con tensarla?

Orientación generada por IA, a distancia.
No sustituye a un profesional.`);
});

test('starts with the safety steps', () => {
  expect(share({ hazard: 'brakes' })).toMatch(
    /^DEJA DE CONDUCIR\n1\. Para en un lugar seguro/,
  );
});

test('omits empty sections', () => {
  const text = share(
    {},
    {
      alternatives: [],
      diySteps: [],
      callPro: { who: '', when: '' },
      priceRangeEUR: null,
    },
  );

  expect(text).not.toMatch(/TAMBIÉN|PUEDES HACER|CUÁNDO|PRECIO/);
});

test.each([
  ['plants', { waterEveryDays: 1 }, 'RIEGO\nCada día'],
  ['pets', { visit: 'vetToday' }, '¿VETERINARIO?\nVe hoy mismo'],
  [
    'sell',
    { askPrice: 12500, listingText: 'Mesa *nueva*' },
    'Pide 12.500\u00a0€\nMesa *nueva*',
  ],
  [
    'cook',
    { recipes: [{ name: 'Tortilla', minutes: 20, steps: ['Bate.'] }] },
    'TORTILLA\n20 min\n1. Bate.',
  ],
])('includes the extras of %s', (topic, extras, expected) => {
  expect(share({ topic }, { extras })).toContain(expected);
});
