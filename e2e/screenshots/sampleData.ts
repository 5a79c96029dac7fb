import type { Question } from '../../src/api/types';
import { createAnswer, createQuestion } from '../../test/fixtures';
import type { AppPage } from '../support/AppPage';

const HOUR_MS = 3600 * 1000;
const LONG_WORD = 'Electroencefalografista'.repeat(4);

export const LONG_EMAIL =
  'una.direccion.de.correo.muy.larga.para.probar@subdominio.example.com';
export const LONG_TEXT =
  `${LONG_WORD} ${'El coche hace un ruido raro al girar. '.repeat(60)}`.slice(
    0,
    2000,
  );

function createPastQuestion(
  hoursAgo: number,
  topic: string,
  text: string,
  overrides = {},
) {
  const createdAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
  return createQuestion({
    id: `${topic}-${hoursAgo}`,
    topic,
    text,
    createdAt,
    ...overrides,
  });
}

export const SAMPLE_HISTORY = [
  createPastQuestion(
    0.1,
    'plants',
    'A mi monstera se le están poniendo amarillas las hojas',
  ),
  createPastQuestion(
    0.5,
    'car',
    'Huele a quemado al frenar y el coche se va a la derecha',
    {
      answer: createAnswer({ severity: 'urgent' }),
    },
  ),
  createPastQuestion(
    3,
    'home',
    'El radiador del dormitorio solo calienta por abajo',
    { status: 'failed', answer: null },
  ),
  createPastQuestion(
    24,
    'sell',
    'Sofá gris de tres plazas, cuatro años, sin manchas',
  ),
  createPastQuestion(72, 'pets', 'Mi gata lleva dos días sin comer', {
    answer: createAnswer({ severity: 'high' }),
  }),
  createPastQuestion(96, 'cook', 'Tengo huevos, calabacín y queso'),
  createPastQuestion(1000, 'car', LONG_WORD),
];

export const HARD_QUESTION = createPastQuestion(1, 'car', LONG_TEXT, {
  answer: createAnswer({
    likely: {
      title: LONG_WORD,
      explanation: `Mide 120*60*40 cm. <b>Hola</b> [enlace](https://example.com) ${LONG_WORD}`,
    },
    diySteps: Array.from(
      { length: 10 },
      (_, index) =>
        `Revisa la pieza ${index + 1} con el motor **frío y parado**.`,
    ),
    priceRangeEUR: {
      min: 11000,
      max: 12500,
      note: 'Motor completo, con mano de obra.',
    },
  }),
});

export const SPARSE_QUESTION = createPastQuestion(1, 'car', 'Suena un clic', {
  answer: createAnswer({
    alternatives: [],
    diySteps: [],
    priceRangeEUR: null,
    extras: { canDrive: 'caution', askGarage: [] },
  }),
});

/** Replaces the server's history with `items`. */
export async function serveQuestions(
  app: AppPage,
  items: Question[],
  nextCursor: string | null = null,
) {
  await app.network.intercept(/^GET \/questions\?limit=\d+$/, route =>
    route.fulfill({ json: { items, nextCursor } }),
  );
  await app.network.intercept(/^GET \/questions\//, route =>
    route.fulfill({
      json: items.find(({ id }) => route.request().url().endsWith(id)),
    }),
  );
}
