import { TOPICS } from '../../src/content/topics';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

const CREATE_QUESTION = /^POST \/questions$/;
const UPLOAD_PHOTO = /^POST \/photos$/;

async function sendAndLoseResponse(app: AppPage) {
  await app.network.dropResponses(CREATE_QUESTION);
  await app.sendButton.click();
  await expect(app.getText('Sin conexión. Tu texto sigue aquí')).toBeVisible();
  await app.network.stopIntercepting();
}

async function restartWithoutPendingQuestion(app: AppPage) {
  await expect.poll(() => app.readDeviceStorage()).toContain('answered\\"');
  await app.restart();
}

test.beforeEach(({ app, user }) => app.startAs(user));

test('a send repeated after a lost response and a restart charges once', async ({
  app,
  user,
}) => {
  await app.writeQuestion('car');
  await sendAndLoseResponse(app);
  await restartWithoutPendingQuestion(app);

  await app.openTopic('car');
  await app.sendButton.click();

  await app.waitForAnswer();
  expect(await user.getLedger()).toEqual([
    ['signup', 5],
    ['question', -1],
  ]);
});

test('a photo question repeated after a lost response and a restart charges once', async ({
  app,
  user,
}) => {
  await app.writeQuestion('plants');
  await app.addPhoto();
  await sendAndLoseResponse(app);
  await restartWithoutPendingQuestion(app);

  await app.openTopic('plants');
  await app.sendButton.click();

  await app.waitForAnswer();
  expect(await user.getLedger()).toEqual([
    ['signup', 5],
    ['question', -2],
  ]);
});

test('a lost response that took the last credit can still be sent again', async ({
  app,
  user,
}) => {
  await user.spendCredits(4);
  await app.writeQuestion('car');
  await sendAndLoseResponse(app);
  await expect(app.getButton('Saldo: 0 créditos')).toBeVisible();

  await app.sendButton.click();

  await app.waitForAnswer();
  expect(await user.listQuestions()).toHaveLength(5);
});

test('an edited text after a lost response opens the first question', async ({
  app,
  user,
}) => {
  await app.writeQuestion('car');
  await sendAndLoseResponse(app);

  await app.questionField.fill('Un texto distinto del que se envió');
  await app.sendButton.click();

  await expect(app.getText('Esta pregunta ya se había enviado')).toBeVisible();
  expect(await user.listQuestions()).toMatchObject([
    { text: TOPICS.car.placeholder },
  ]);
});

test('a double tap on a photo question charges once', async ({ app, user }) => {
  await app.writeQuestion('plants');
  await app.addPhoto();

  await app.sendButton.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await app.waitForAnswer();
  expect(await user.getBalance()).toBe(3);
});

test('a second question in the same topic starts empty and is charged', async ({
  app,
  user,
}) => {
  await app.ask('car');
  await app.waitForAnswer();
  await app.press('Volver');

  await app.openTopic('car');
  await expect(app.questionField).toHaveValue('');
  await app.questionField.fill(TOPICS.car.placeholder);
  await app.sendButton.click();

  await app.waitForAnswer();
  expect(await user.getBalance()).toBe(3);
});

test('a draft survives a restart', async ({ app }) => {
  await app.writeQuestion('cook', 'Tengo arroz y 🍅');

  await app.restart();

  await app.openTopic('cook');
  await expect(app.questionField).toHaveValue('Tengo arroz y 🍅');
});

for (const [name, text, reason] of [
  ['five emoji', '🌿🌿🌿🌿🌿', 'Escribe al menos 10 caracteres.'],
  ['padded short text', '   corto      ', 'Escribe al menos 10 caracteres.'],
  ['2,001 characters', 'a'.repeat(2001), 'el máximo son 2000 caracteres'],
]) {
  test(`the send button says why it rejects ${name}`, async ({ app }) => {
    await app.writeQuestion('car', text);

    await expect(app.sendButton).toBeDisabled();
    await expect(app.getText(reason)).toBeVisible();
  });
}

test('with the server down, the text is kept and nothing is sent later', async ({
  app,
  user,
}) => {
  await app.network.stopServer();
  await app.ask('car');
  await expect(app.getText('Sin conexión. Tu texto sigue aquí')).toBeVisible();

  await app.network.stopIntercepting();
  await app.setOffline(true);
  const reconnection = app.page.waitForResponse('/api/account');
  await app.setOffline(false);
  await reconnection;

  await expect(app.questionField).toHaveValue(TOPICS.car.placeholder);
  expect(await user.listQuestions()).toEqual([]);
});

test('a rate-limited send says how long to wait', async ({ app }) => {
  await app.network.rejectRequests(CREATE_QUESTION, 429, 'rate_limited');

  await app.ask('car');

  await expect(app.getText('Vuelve a probar en 4 minutos.')).toBeVisible();
});

test('a failed upload sends no question and keeps the text', async ({
  app,
  user,
}) => {
  await app.writeQuestion('plants');
  await app.addPhoto();
  await app.network.stopServer(UPLOAD_PHOTO);

  await app.sendButton.click();

  await expect(app.getText('No se ha podido subir la foto')).toBeVisible();
  await expect(app.questionField).toHaveValue(TOPICS.plants.placeholder);
  expect(await user.listQuestions()).toEqual([]);
});

test('a photo that the phone purged asks to be added again', async ({
  app,
}) => {
  await app.writeQuestion('plants');
  await app.addPhoto();
  await app.restart();
  await app.openTopic('plants');

  await app.sendButton.click();

  await expect(app.getText('quítala y añádela de nuevo')).toBeVisible();
});

test('removing the photo lowers the cost', async ({ app }) => {
  await app.writeQuestion('plants');
  await app.addPhoto();

  await app.press('Quitar foto');

  await expect(app.getButton('Preguntar · 1 crédito')).toBeEnabled();
});

test('a file that is no image is refused with its cause', async ({ app }) => {
  await app.openTopic('plants');

  await app.chooseFile(Buffer.from('not an image'));

  await expect(app.getText('No hemos podido abrir esa foto')).toBeVisible();
});

test('a denied permission links to Settings and still allows text', async ({
  app,
}) => {
  await app.denyPhotoPermission();
  await app.writeQuestion('plants');
  await app.press('Añadir foto');
  await app.press('Hacer una foto');

  await app.press('Abrir Ajustes');

  await expect(app.systemAction).toHaveText('Opened Settings');
  await expect(app.sendButton).toBeEnabled();
});

test('the safety steps open offline', async ({ app }) => {
  await app.openTopic('home');
  await app.setOffline(true);

  await app.press('¿Hay peligro ahora?');
  await app.selectOption('Fuga de agua');

  await expect(app.getHeading('Cierra el agua')).toBeVisible();
});
