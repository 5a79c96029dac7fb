import { formatPriceRange } from './price';

test.each([
  [150, 380, '150 – 380\u00a0€'],
  [1200, 12500, '1200 – 12.500\u00a0€'],
  [4.5, 9, '4,50 – 9\u00a0€'],
  [60, 60, '60\u00a0€'],
])('the range %d to %d reads %s', (min, max, expected) => {
  expect(formatPriceRange({ min, max })).toBe(expected);
});
