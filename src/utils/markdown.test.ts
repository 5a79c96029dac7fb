import { toPlainText } from './markdown';

test('emphasis loses its marks', () => {
  expect(toPlainText('Es **muy** _fácil_')).toBe('Es muy fácil');
});

test.each([
  '',
  'Mide 120*60*40 cm',
  '2015. Buen año',
  'Una línea\notra línea',
  '(c) "comillas" <b>y</b> &amp;',
  '![foto](https://example.com/a.png) <https://example.com>',
])('%j stays as written', text => {
  expect(toPlainText(text)).toBe(text);
});
