import type { Account, Question, Schemas } from '../src/api/types';

type CarQuestion = Schemas['CarQuestion'];

export function createAnswer(
  overrides = {},
): NonNullable<CarQuestion['answer']> {
  return {
    questionId: 'question-1',
    likely: {
      title: 'La correa patina',
      explanation: 'En frío está **más rígida** y resbala.',
    },
    alternatives: ['Tensor gastado'],
    severity: 'low',
    safetyFlag: false,
    diySteps: ['Mira si tiene grietas.', 'Arranca sin el aire acondicionado.'],
    callPro: { who: 'Taller mecánico', when: 'Este mes.' },
    priceRangeEUR: { min: 60, max: 140, note: 'Con mano de obra.' },
    extras: { canDrive: 'yes', askGarage: ['¿Basta con tensarla?'] },
    ...overrides,
  };
}

export function createQuestion(overrides = {}): Question {
  return {
    id: 'question-1',
    topic: 'car',
    text: 'Suena un chirrido al arrancar',
    photoId: null,
    cost: 1,
    status: 'answered',
    errorCode: null,
    hazard: null,
    createdAt: '2027-01-10T10:00:00.000001Z',
    answeredAt: '2027-01-10T10:00:09.000001Z',
    answer: createAnswer(),
    ...overrides,
  };
}

export function createAccount(overrides = {}): Account {
  return {
    id: 'user-1',
    email: 'prueba@example.com',
    createdAt: '2027-01-01T10:00:00Z',
    plan: 'free',
    freeCredits: 5,
    proCredits: 0,
    balance: 5,
    proPeriodEnd: null,
    proAllowance: 100,
    ...overrides,
  };
}
