import { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';

const SUBSCRIBE = /^Suscribirme · 4,99\s€\/mes$/;

test.describe('on Credits', () => {
  test.beforeEach(async ({ app, user }) => {
    await app.startAs(user);
    await app.openCredits();
    await expect(app.getButton(SUBSCRIBE)).toBeVisible();
  });

  test('subscribing grants the allowance and replaces the offer', async ({
    app,
  }) => {
    await app.press(SUBSCRIBE);

    await expect(app.getField('105 créditos')).toBeVisible();
    await expect(app.getText('Créditos Pro del mes')).toBeVisible();
    await expect(app.getButton(SUBSCRIBE)).toBeHidden();
  });

  test('a cancelled purchase is silent', async ({ app, user }) => {
    await app.setControl('storeOutcome', 'cancel');

    await app.press(SUBSCRIBE);

    await expect(app.getButton(SUBSCRIBE)).toBeEnabled();
    await expect(app.page.getByRole('alert')).toHaveCount(0);
    expect(await user.getBalance()).toBe(5);
  });

  test('a store error changes nothing', async ({ app, user }) => {
    await app.setControl('storeOutcome', 'failure');

    await app.press(SUBSCRIBE);

    await expect(app.getText('La tienda no ha podido')).toBeVisible();
    expect(await user.getBalance()).toBe(5);
  });

  test('Restore completes a purchase whose verification was lost', async ({
    app,
  }) => {
    await app.network.stopServer(/subscription\/verify/);
    await app.press(SUBSCRIBE);
    await expect(app.getText('aún no hemos podido activarla')).toBeVisible();
    await app.network.stopIntercepting();

    await app.press('Restaurar compra');

    await expect(app.getField('105 créditos')).toBeVisible();
  });

  test('Restore without a purchase says so', async ({ app }) => {
    await app.press('Restaurar compra');

    await expect(
      app.getText('No hay ninguna suscripción activa'),
    ).toBeVisible();
  });

  test("Restore of another account's subscription says so", async ({
    app,
    user,
    request,
  }) => {
    await (await ApiUser.signUp(request)).subscribe(user.session.userId);

    await app.press('Restaurar compra');

    await expect(app.getText('ya está en otra cuenta de Atino')).toBeVisible();
  });
});

test('credits reserved by a pending question are listed', async ({
  app,
  user,
}) => {
  await user.setModelOutcome('delay');
  await app.startAs(user);
  await app.ask('car');
  await expect(app.getHeading('Preparando respuesta')).toBeVisible();
  await app.press('Volver');

  await app.openCredits();

  await expect(app.getText('En reserva')).toBeVisible();
});

test('a period that ended while the app was closed leaves the free credits', async ({
  app,
  user,
}) => {
  await user.subscribe();
  await app.startAs(user);
  await expect(app.getButton('Saldo: 105 créditos')).toBeVisible();
  await user.runStoreCommand('expire');

  await app.restart();

  await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
});

test('a lapsed subscription picks up a renewal at the next foreground', async ({
  app,
  user,
}) => {
  await user.subscribe();
  await user.runStoreCommand('expire');
  const firstCheck = app.page.waitForResponse('/api/subscription/verify');
  await app.startAs(user);
  await firstCheck;
  await app.setVisibility('hidden');
  await user.runStoreCommand('renew');

  await app.setVisibility('visible');

  await expect(app.getButton('Saldo: 105 créditos')).toBeVisible();
});

test('buying credits from Ask returns to the text, ready to send', async ({
  app,
  user,
}) => {
  await user.spendCredits(5);
  await app.startAs(user);
  await app.writeQuestion('car');
  await app.press('Conseguir créditos');
  await app.press(SUBSCRIBE);
  await expect(app.getText('¡Ya tienes Atino Pro!')).toBeVisible();

  await app.press('Volver');

  await expect(app.sendButton).toBeEnabled();
});
