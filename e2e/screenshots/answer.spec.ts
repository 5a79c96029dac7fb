import { TOPIC_ORDER } from '../../src/content/topics';
import { createAnswer, createQuestion } from '../../test/fixtures';
import { test } from '../support/fixtures';
import { capture, captureWhole } from './capture';
import { HARD_QUESTION, serveQuestions, SPARSE_QUESTION } from './sampleData';

test.beforeEach(({ app, user }) => app.startAs(user));

for (const topic of TOPIC_ORDER) {
  test(`${topic} answer`, async ({ app }) => {
    await app.ask(topic);
    await captureWhole(
      app,
      `answer-whole-${topic}`,
      app.getButton('Compartir'),
    );
  });
}

for (const outcome of [
  'error',
  'invalid_output',
  'no_answer',
  'delay',
] as const) {
  test(`failure by ${outcome}`, async ({ app, user }) => {
    await user.setModelOutcome(outcome);
    await app.ask('home');
    await capture(
      app,
      `answer-failed-${outcome}`,
      app.getButton('Editar la pregunta'),
    );
  });
}

const FLAGGED_QUESTION = createQuestion({
  answer: createAnswer({
    safetyFlag: true,
    severity: 'high',
    extras: { canDrive: 'caution', askGarage: [] },
  }),
});

for (const [name, question] of Object.entries({
  hard: HARD_QUESTION,
  sparse: SPARSE_QUESTION,
  flagged: FLAGGED_QUESTION,
})) {
  test(`${name} content`, async ({ app }) => {
    await serveQuestions(app, [question]);
    await app.restart();
    await app.openLatestQuestion();
    await captureWhole(app, `answer-whole-${name}`, app.getButton('Compartir'));
  });
}

test('hazard', async ({ app, user }) => {
  await user.setModelOutcome('delay');
  await app.ask(
    'car',
    'Huele a quemado al frenar y el coche se va un poco hacia la derecha',
  );
  await capture(
    app,
    'answer-pending-hazard',
    app.getHeading('Preparando respuesta'),
  );
  await capture(
    app,
    'answer-failed-hazard',
    app.getButton('Editar la pregunta'),
  );
  await user.setModelOutcome('answer');
  await app.press('Reintentar · 1 crédito');
  await capture(app, 'answer-hazard', app.getButton('Compartir'));
});

test('pending', async ({ app, user }) => {
  await user.setModelOutcome('delay');
  await app.ask('pets');
  await capture(app, 'answer-pending', app.getHeading('Preparando respuesta'));
  await app.setOffline(true);
  await capture(
    app,
    'answer-pending-offline',
    app.getText('Verás la respuesta'),
  );
});

test('retry without credits, then deleted elsewhere', async ({ app, user }) => {
  await user.setModelOutcome('error');
  const { id } = await user.ask('cook');
  await user.setModelOutcome('answer');
  await user.spendCredits(5);
  await app.restart();
  await app.openTab('Historial');
  await app.historyRows.nth(5).click();
  await capture(
    app,
    'answer-retry-without-credits',
    app.getButton('Conseguir créditos'),
  );
  await app.press('Volver');
  await user.send('DELETE', `/questions/${id}`);
  await app.historyRows.nth(5).click();
  await capture(
    app,
    'answer-deleted-elsewhere',
    app.getHeading('Pregunta borrada'),
  );
});

test('photo, listing and deletion', async ({ app }) => {
  await app.writeQuestion(
    'sell',
    'Vendo mi coche, un Seat León de 2019 con 80.000 km',
  );
  await app.addPhoto();
  await app.sendButton.click();
  await capture(app, 'answer-with-photo', app.getButton('Compartir'));
  await app.press('Ampliar foto');
  await capture(app, 'answer-photo-enlarged', app.getButton('Cerrar foto'));
  await app.press('Cerrar foto');
  await app.press('Copiar anuncio');
  await capture(app, 'answer-listing-copied', app.getButton('Anuncio copiado'));
  await app.press('Borrar');
  await capture(
    app,
    'answer-delete-confirmation',
    app.getButton('Borrar pregunta'),
  );
});

test.describe('error boundary', () => {
  test.use({ expectedConsoleMessages: /reading 'title'/ });

  test('recovery screen', async ({ app }) => {
    await serveQuestions(app, [
      createQuestion({ answer: createAnswer({ likely: null }) }),
    ]);
    await app.restart();
    await app.openLatestQuestion();
    await capture(app, 'error-boundary', app.getButton('Volver a empezar'));
  });
});
