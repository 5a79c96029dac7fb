import { createEmail } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';

test('a new account starts with five credits', async ({ app }) => {
  await app.restart();

  await app.submitEmailForm('Crear cuenta', createEmail());

  await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
  expect(await (await app.getSignedInUser()).getLedger()).toEqual([
    ['signup', 5],
  ]);
});

test('a text question costs one credit', async ({ app, user }) => {
  await app.startAs(user);
  await app.writeQuestion('car');

  await app.press('Preguntar · 1 crédito');

  await expect(app.getHeading('Causa más probable')).toBeVisible();
  await app.press('Volver');
  await expect(app.getButton('Saldo: 4 créditos')).toBeVisible();
});

test('a photo question costs two credits', async ({ app, user }) => {
  await user.spendCredits(1);
  await app.startAs(user);
  await app.writeQuestion('plants');
  await app.addPhoto();

  await app.press('Preguntar · 2 créditos');

  await app.waitForAnswer();
  await app.press('Volver');
  await expect(app.getButton('Saldo: 2 créditos')).toBeVisible();
});

test('a failure spends nothing', async ({ app, user }) => {
  await user.setModelOutcome('error');
  await app.startAs(user);

  await app.ask('home');

  await expect(app.getText('No se ha gastado ningún crédito')).toBeVisible();
  await app.press('Volver');
  await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
});

test('a timeout spends nothing', async ({ app, user }) => {
  await user.setModelOutcome('delay');
  await app.startAs(user);

  await app.ask('home');

  await expect(app.getText('La respuesta ha tardado demasiado.')).toBeVisible();
  expect(await user.listQuestions()).toMatchObject([
    { status: 'failed', errorCode: 'timeout' },
  ]);
  expect(await user.getBalance()).toBe(5);
});

test('a question that costs more than the balance leads to Credits', async ({
  app,
  user,
}) => {
  await user.spendCredits(4);
  await app.startAs(user);
  await app.writeQuestion('plants');

  await app.addPhoto();

  await expect(app.sendButton).toBeDisabled();
  await app.press('Conseguir créditos');
  await expect(app.getHeading('Créditos')).toBeVisible();
});

test('a hazardous question shows the safety banner and a high severity', async ({
  app,
  user,
}) => {
  await app.startAs(user);

  await app.ask('car', 'huele a quemado al frenar');

  await expect(app.getText(/^(Grave|Urgente)$/)).toBeVisible();
  await expect(app.getHeading('Deja de conducir')).toBeVisible();
});

test('sharing a selling answer includes the price and the listing', async ({
  app,
  user,
}) => {
  await app.startAs(user);
  await app.ask('sell');

  await app.press('Compartir');

  await expect(app.systemAction).toContainText(
    /^Shared:.*Pide 210\s€\sSofá gris de 3 plazas/s,
  );
});

test('deleting a question from History purges it and its photo', async ({
  app,
  user,
}) => {
  await app.startAs(user);
  await app.writeQuestion('plants');
  await app.addPhoto();
  await app.sendButton.click();
  await app.waitForAnswer();
  const [{ photoId }] = await user.listQuestions();
  expect(await user.listPhotoFiles()).toContain(photoId);
  await app.press('Volver');
  await app.openTab('Historial');

  await app.requestRowDeletion();
  await app.press('Borrar pregunta');

  await expect(app.getText('Aún no has preguntado nada')).toBeVisible();
  expect(await user.listPhotoFiles()).not.toContain(photoId);
  expect(await app.readDeviceStorage()).not.toContain('monstera');
});

test('credits do not roll over', async ({ app, user }) => {
  await user.subscribe();
  await user.spendCredits(70);
  expect(await user.getAccount()).toMatchObject({ proCredits: 30 });

  await user.runStoreCommand('renew');
  await app.startAs(user);

  await expect(app.getButton('Saldo: 105 créditos')).toBeVisible();
  expect(await user.getAccount()).toMatchObject({ proCredits: 100 });
});

test('after account deletion the same email starts again with five credits', async ({
  app,
  user,
}) => {
  await user.ask();
  await app.startAs(user);

  await app.deleteAccount();

  await expect(app.getText('Hemos borrado tu cuenta')).toBeVisible();
  await app.submitEmailForm('Crear cuenta', user.email);
  await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
  expect(await (await app.getSignedInUser()).listQuestions()).toEqual([]);
});

test('offline, History shows the cache and Ask is disabled', async ({
  app,
  user,
}) => {
  await user.ask('plants');
  await app.startAs(user);
  await expect.poll(() => app.readDeviceStorage()).toContain('monstera');

  await app.setOffline(true);

  await app.openTab('Historial');
  await expect(app.historyRows).toHaveCount(1);
  await app.openTab('Inicio');
  await app.writeQuestion('car');
  await expect(app.sendButton).toBeDisabled();
  await expect(app.getText('Sin conexión. Podrás enviarla')).toBeVisible();
});
