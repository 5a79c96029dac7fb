import { components } from '../../server/openapi.json';
import {
  cleanQuestionText,
  PASSWORD_LENGTH,
  QUESTION_LENGTH,
  validateQuestionText,
  validateResetCode,
} from './validation';

test.each([
  [
    'question',
    QUESTION_LENGTH,
    components.schemas.QuestionRequest.properties.text,
  ],
  [
    'password',
    PASSWORD_LENGTH,
    components.schemas.SignupRequest.properties.password,
  ],
])("the %s limits equal the server's", (_name, limits, schema) => {
  expect(limits).toEqual({ min: schema.minLength, max: schema.maxLength });
});

test.each([
  ['ten letters', 'a'.repeat(10), true],
  ['nine letters and spaces', ` ${'a'.repeat(9)} `, false],
  ['five emoji', '🌿'.repeat(5), false],
  ['2,000 emoji', '🌿'.repeat(2000), true],
  ['2,001 letters', 'a'.repeat(2001), false],
])('validates a question of %s', (_name, text, isValid) => {
  expect(validateQuestionText(text) === undefined).toBe(isValid);
});

test('cleaning drops NUL and half an emoji but keeps a whole one', () => {
  expect(cleanQuestionText(' Hoja\0 seca 🌿\ud83c ')).toBe('Hoja seca 🌿');
});

test('a reset code may contain spaces', () => {
  expect(validateResetCode(' 1234 5678 ')).toBeUndefined();
});
