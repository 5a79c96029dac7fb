import { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';

test('the empty history leads to Home', async ({ app, user }) => {
  await app.startAs(user);
  await app.openTab('Historial');

  await app.press('Ir a Inicio');

  await expect(app.getHeading('¿En qué te ayudamos?')).toBeVisible();
});

test('scrolling loads older pages', async ({ app, user }) => {
  await user.subscribe();
  await user.spendCredits(65);
  await app.startAs(user);
  await app.openTab('Historial');

  await expect(async () => {
    await app.scrollDown();
    await expect(app.getText('Pregunta número 1 sobre')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('a pending row updates by itself', async ({ app, user }) => {
  await user.setModelOutcome('delay');
  await app.startAs(user);
  await app.ask('car');
  await expect(app.getHeading('Preparando respuesta')).toBeVisible();
  await app.press('Volver');

  await app.openTab('Historial');

  await expect(app.historyRows).toContainText('Preparando');
  await expect(app.historyRows).toContainText('Sin respuesta · sin coste');
});

test.describe('with two questions', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.ask('plants');
    await user.ask('cook');
    await app.startAs(user);
    await app.openTab('Historial');
    await expect(app.historyRows).toHaveCount(2);
  });

  test('the newest is first', async ({ app }) => {
    await expect(app.historyRows).toContainText([
      'Tengo huevos',
      'A mi monstera',
    ]);
  });

  test('the filter shows one topic', async ({ app }) => {
    await app.selectOption('Plantas');

    await expect(app.historyRows).toHaveText([/monstera/]);
  });

  test('a filter without results says so', async ({ app }) => {
    await app.selectOption('Coche');

    await expect(app.getHeading('Nada en Coche')).toBeVisible();
  });

  test('a cancelled deletion keeps the question', async ({ app, user }) => {
    await app.requestRowDeletion();

    await app.press('Cancelar');

    await expect(app.historyRows).toHaveCount(2);
    expect(await user.listQuestions()).toHaveLength(2);
  });

  test('a failed deletion is shown', async ({ app }) => {
    await app.network.stopServer(/^DELETE/);
    await app.requestRowDeletion();

    await app.press('Borrar pregunta');

    await expect(
      app.getText('No se ha podido borrar. Sin conexión'),
    ).toBeVisible();
  });

  test('a question deleted elsewhere leaves the device', async ({
    app,
    user,
  }) => {
    const [, plantsQuestion] = await user.listQuestions();
    await user.send('DELETE', `/questions/${plantsQuestion.id}`);

    await app.restart();

    await expect.poll(() => app.readDeviceStorage()).not.toContain('monstera');
  });

  test('with the server down, the cache stays and says "Sin conexión"', async ({
    app,
  }) => {
    await app.network.stopServer();
    await app.restart();

    await app.openTab('Historial');

    await expect(app.getText('Sin conexión. Puedes leer')).toBeVisible();
    await expect(app.historyRows).toHaveCount(2);
  });

  test('a second account sees nothing of a request in flight at sign-out', async ({
    app,
    request,
    user,
  }) => {
    const secondUser = await ApiUser.signUp(request);
    const deliveries: (() => Promise<void>)[] = [];
    await app.network.intercept(/topic=plants/, async route => {
      const response = await route.fetch();
      deliveries.push(() => route.fulfill({ response }));
    });
    await user.ask('plants', 'Mi geranio tiene manchas');
    await app.selectOption('Plantas');
    await expect.poll(() => deliveries.length).toBe(1);
    await app.signOut();
    await app.submitEmailForm('Iniciar sesión', secondUser.email);
    await app.openTab('Historial');

    const lateResponse = app.page.waitForEvent('requestfinished', finished =>
      finished.url().includes('topic=plants'),
    );
    await deliveries[0]();
    await lateResponse;

    await expect(app.getText('Aún no has preguntado nada')).toBeVisible();
    expect(await app.readDeviceStorage()).not.toMatch(/geranio|monstera/);
  });

  test.describe('on an offline cold start a week later', () => {
    test.beforeEach(async ({ app }) => {
      await app.page.clock.setSystemTime(Date.now() + 7 * 24 * 3600 * 1000);
      await app.restartOffline();
      await app.openTab('Historial');
    });

    test('a full answer opens read-only', async ({ app }) => {
      await app.historyRows.last().click();

      await expect(app.getHeading('Riego')).toBeVisible();
      await expect(app.getButton('Borrar')).toBeHidden();
    });

    test('the filter works', async ({ app }) => {
      await app.selectOption('Plantas');

      await expect(app.historyRows).toHaveText([/monstera/]);
    });

    test('rows offer no deletion', async ({ app }) => {
      await expect(app.historyRows).toHaveCount(2);
      await expect(app.getText(/^Borrar$/)).toHaveCount(0);
    });
  });
});
