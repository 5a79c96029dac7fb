import { SITUATIONS } from '../../src/content/safetyGuides';
import { TOPIC_ORDER } from '../../src/content/topics';
import { test } from '../support/fixtures';
import { capture } from './capture';
import { LONG_TEXT } from './sampleData';

test.beforeEach(({ app, user }) => app.startAs(user));

test('empty topics', async ({ app }) => {
  for (const topic of TOPIC_ORDER) {
    await app.openTopic(topic);
    await capture(app, `ask-empty-${topic}`, app.sendButton);
    await app.press('Volver');
  }
});

test('safety steps', async ({ app }) => {
  for (const topic of ['car', 'home', 'pets'] as const) {
    await app.openTopic(topic);
    await app.press('¿Hay peligro ahora?');
    for (const { hazard, label } of SITUATIONS[topic]) {
      await app.getText(label).click();
      await capture(app, `safety-${topic}-${hazard}`, app.getText(label));
    }
    await app.restart();
  }
});

test('text states', async ({ app }) => {
  await app.writeQuestion('car', 'Ruido');
  await capture(app, 'ask-too-short', app.sendButton);
  await app.questionField.fill(`${LONG_TEXT} y algo más`);
  await capture(app, 'ask-too-long', app.sendButton);
  await app.questionField.fill(LONG_TEXT);
  await app.network.rejectRequests(/^POST/, 429, 'rate_limited');
  await app.sendButton.click();
  await capture(app, 'ask-rate-limited', app.getText('Demasiados'));
  await app.network.stopServer();
  await app.sendButton.click();
  await capture(app, 'ask-server-down', app.getText('Tu texto sigue aquí'));
  await app.setOffline(true);
  await capture(app, 'ask-offline', app.getText('Podrás enviarla'));
});

test('photo states', async ({ app }) => {
  await app.writeQuestion('plants');
  await app.addPhoto();
  await app.network.stopServer(/photos/);
  await app.sendButton.click();
  await capture(app, 'ask-upload-failed', app.getText('subir la foto'));
  await app.network.holdRequests(/photos/);
  await app.sendButton.click();
  await capture(app, 'ask-uploading', app.getText('Subiendo'));
});

test('permission', async ({ app }) => {
  await app.denyPhotoPermission();
  await app.writeQuestion('pets');
  await app.press('Añadir foto');
  await capture(app, 'ask-photo-sheet', app.getButton('Hacer una foto'));
  await app.press('Hacer una foto');
  await capture(app, 'ask-permission-denied', app.getButton('Abrir Ajustes'));
});

test('not enough credits', async ({ app, user }) => {
  await user.spendCredits(4);
  await app.restart();
  await app.writeQuestion('plants');
  await app.addPhoto();
  await capture(
    app,
    'ask-not-enough-credits',
    app.getButton('Conseguir créditos'),
  );
});
