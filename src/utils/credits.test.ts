import { formatCredits, formatMissingCredits } from './credits';

test.each([
  [0, '0 créditos'],
  [1, '1 crédito'],
  [105, '105 créditos'],
])('%i reads %s', (count, expected) => {
  expect(formatCredits(count)).toBe(expected);
});

test.each([
  [1, 'Te falta 1 crédito.'],
  [2, 'Te faltan 2 créditos.'],
])('the verb agrees with %i missing', (count, expected) => {
  expect(formatMissingCredits(count)).toBe(expected);
});
