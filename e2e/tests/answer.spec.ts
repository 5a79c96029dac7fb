import { TOPICS } from '../../src/content/topics';
import { expect, test } from '../support/fixtures';

const POLL = /^GET \/questions\//;
const HAZARDOUS_TEXT = 'huele a quemado al frenar';

test.beforeEach(({ app, user }) => app.startAs(user));

for (const [topic, lastSection] of [
  ['car', 'Qué preguntar en el taller'],
  ['home', 'Precio orientativo en España'],
  ['plants', 'Riego'],
  ['pets', '¿Veterinario?'],
  ['sell', 'Tu anuncio'],
  ['cook', /tortilla/i],
] as const) {
  test(`a ${topic} answer shows its own section`, async ({ app }) => {
    await app.ask(topic);

    await expect(
      app.page.getByRole('heading', { name: lastSection }),
    ).toBeVisible();
  });
}

test('the sections keep their order', async ({ app }) => {
  await app.ask('car', HAZARDOUS_TEXT);

  await expect(app.page.getByRole('heading')).toHaveText([
    'Coche',
    'Deja de conducir',
    'Causa más probable',
    'También podría ser',
    'Gravedad',
    'Qué puedes hacer tú',
    'Cuándo llamar a un profesional',
    'Precio orientativo en España',
    'Qué preguntar en el taller',
  ]);
});

test('the banner shows while the question is pending', async ({
  app,
  user,
}) => {
  await user.setModelOutcome('delay');

  await app.ask('car', HAZARDOUS_TEXT);

  await expect(app.getHeading('Preparando respuesta')).toBeVisible();
  await expect(app.getHeading('Deja de conducir')).toBeVisible();
});

test('the banner shows after a failure', async ({ app, user }) => {
  await user.setModelOutcome('error');

  await app.ask('car', HAZARDOUS_TEXT);

  await expect(app.getHeading('No hemos podido responder')).toBeVisible();
  await expect(app.getHeading('Deja de conducir')).toBeVisible();
});

test("the banner's button dials 112", async ({ app }) => {
  await app.ask('car', HAZARDOUS_TEXT);

  await app.press('Llamar al 112');

  await expect(app.systemAction).toHaveText('Dialled 112');
});

test('a successful retry charges once', async ({ app, user }) => {
  await user.setModelOutcome('invalid_output');
  await app.ask('home');
  await expect(app.getHeading('No hemos podido responder')).toBeVisible();
  await user.setModelOutcome('answer');

  await app.press('Reintentar · 1 crédito');

  await app.waitForAnswer();
  expect(await user.getBalance()).toBe(4);
});

test('a retry without a response is treated as possibly charged', async ({
  app,
  user,
}) => {
  await user.setModelOutcome('error');
  await app.ask('home');
  await expect(app.getText('No se ha gastado ningún crédito')).toBeVisible();
  await app.network.stopServer();

  await app.press('Reintentar · 1 crédito');

  await expect(app.getText('Sin conexión')).toBeVisible();
  await expect(app.getButton('Editar la pregunta')).toBeDisabled();
  await expect(app.getText('No se ha gastado ningún crédito')).toBeHidden();
});

test('editing a failed question sends a new one', async ({ app, user }) => {
  await user.setModelOutcome('no_answer');
  await app.ask('home');
  await app.press('Editar la pregunta');
  await expect(app.questionField).toHaveValue(TOPICS.home.placeholder);
  await user.setModelOutcome('answer');

  await app.sendButton.click();

  await app.waitForAnswer();
  expect(await user.listQuestions()).toMatchObject([
    { status: 'answered' },
    { status: 'failed' },
  ]);
});

test("editing a failed question keeps the topic's own draft", async ({
  app,
  user,
}) => {
  await user.setModelOutcome('error');
  await user.ask('home');
  await app.writeQuestion('home', 'Un borrador sin enviar');
  await app.restart();
  await app.openLatestQuestion();
  await app.press('Editar la pregunta');
  await app.questionField.fill('La pregunta, ya editada');

  await app.restart();

  await app.openTopic('home');
  await expect(app.questionField).toHaveValue('Un borrador sin enviar');
});

test('a pending question reopens after a restart', async ({ app }) => {
  await app.network.stopServer(POLL);
  await app.ask('car');
  await expect(app.getHeading('Preparando respuesta')).toBeVisible();
  await app.page.goto('about:blank');
  await app.network.stopIntercepting();

  await app.restart();

  await expect(app.getHeading('Causa más probable')).toBeVisible();
});

test('a pending question resumes when the app returns to the foreground', async ({
  app,
  user,
}) => {
  await app.network.stopServer(POLL);
  await app.ask('car');
  await expect(app.getHeading('Preparando respuesta')).toBeVisible();
  await app.setVisibility('hidden');
  await user.waitUntilSettled();
  await app.network.stopIntercepting();

  await app.setVisibility('visible');

  await expect(app.getHeading('Causa más probable')).toBeVisible();
});

test('an unreachable server never reads as a failed question', async ({
  app,
}) => {
  await app.network.stopServer(POLL);

  await app.ask('car');

  await expect(
    app.getText('Verás la respuesta en cuanto vuelva'),
  ).toBeVisible();
  await expect(app.getText('No se ha gastado ningún crédito')).toBeHidden();
});

test('copying the listing confirms it', async ({ app }) => {
  await app.ask('sell');

  await app.press('Copiar anuncio');

  await expect(app.getButton('Anuncio copiado')).toBeVisible();
  await expect(app.systemAction).toHaveText(/^Copied:\sSofá gris de 3 plazas/);
});

test('the photo enlarges without reaching device storage', async ({ app }) => {
  await app.writeQuestion('plants');
  await app.addPhoto();
  await app.sendButton.click();

  await app.press('Ampliar foto');

  await expect(app.page.getByRole('dialog').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  expect(await app.readDeviceStorage()).not.toContain('data:image');
});

test('deleting a pending question returns its credit', async ({
  app,
  user,
}) => {
  await user.setModelOutcome('delay');
  await app.ask('car');

  await app.press('Borrar');
  await app.press('Borrar pregunta');

  await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
  expect(await user.listQuestions()).toEqual([]);
});

test('a question deleted elsewhere says so', async ({ app, user }) => {
  const { id } = await user.ask();
  await app.restart();
  await app.openTab('Historial');
  await expect(app.historyRows).toHaveCount(1);
  await user.send('DELETE', `/questions/${id}`);

  await app.historyRows.click();

  await expect(app.getHeading('Pregunta borrada')).toBeVisible();
});
