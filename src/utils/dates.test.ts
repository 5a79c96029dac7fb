import { formatDateGroup, formatDateTime, getGreeting } from './dates';

const THURSDAY_NIGHT = new Date(2027, 0, 14, 0, 30);

test.each([
  [new Date(2027, 0, 14, 0, 5), 'Hoy, 0:05'],
  [new Date(2027, 0, 13, 23, 59), 'Ayer, 23:59'],
  [new Date(2027, 0, 5), '5 ene'],
  [new Date(2026, 11, 31), '31 dic 2026'],
])('formatDateTime writes %s as %s', (date, expected) => {
  expect(formatDateTime(date.toISOString(), THURSDAY_NIGHT)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 15), 'Hoy'],
  [new Date(2027, 0, 13), 'Ayer'],
  [new Date(2027, 0, 11), 'Esta semana'],
  [new Date(2027, 0, 10, 23, 59), 'enero de 2027'],
])('formatDateGroup puts %s under %s', (date, expected) => {
  expect(formatDateGroup(date.toISOString(), THURSDAY_NIGHT)).toBe(expected);
});

test.each([
  [5, 'Buenas noches'],
  [13, 'Buenos días'],
  [14, 'Buenas tardes'],
  [21, 'Buenas noches'],
])('the greeting at %i h is %s', (hour, expected) => {
  expect(getGreeting(new Date(2027, 0, 14, hour))).toBe(expected);
});
