import { createAnswer, createQuestion } from '../../test/fixtures';
import { getSafetyGuide } from './safetyGuides';

test.each([
  ['home', 'gas', 'Sal y llama desde fuera'],
  ['car', 'gas', 'Para y apaga el motor'],
  ['home', 'electrical', 'Corta la luz'],
  ['car', 'electrical', 'Para y apaga el motor'],
  ['car', 'brakes', 'Deja de conducir'],
  ['cook', 'burning', 'Apágalo y aléjate'],
  ['car', 'burning', 'Para y apaga el motor'],
  ['plants', 'animal_emergency', 'Llama ya al veterinario'],
  ['home', 'water_leak', 'Cierra el agua'],
])('%s with %s shows "%s"', (topic, hazard, expected) => {
  expect(
    getSafetyGuide(createQuestion({ topic, hazard, answer: null }))?.title,
  ).toBe(expected);
});

test('a safety flag without a hazard shows the general guide', () => {
  const question = createQuestion({
    answer: createAnswer({ safetyFlag: true }),
  });

  expect(getSafetyGuide(question)?.title).toBe('Puede ser peligroso');
});

test('a harmless answer shows no guide', () => {
  expect(getSafetyGuide(createQuestion())).toBeUndefined();
});
