import { createEmail } from '../support/ApiUser';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

async function requestResetCode(app: AppPage, email: string) {
  await app.press('Continuar con el correo');
  await app.openTab('Iniciar sesión');
  await app.getField('Correo electrónico').fill(email);
  await app.press('He olvidado mi contraseña');
  await app.press('Enviar código');
  await expect(app.getHeading('Mira tu correo')).toBeVisible();
  const mail = await app.page.request.get('/api/dev/mail', {
    params: { recipient: email },
  });
  return (await mail.json()).body.match(/\d{8}/)[0];
}

async function submitNewPassword(app: AppPage, code: string) {
  await app.getField('Código de 8 cifras').fill(code);
  await app.getField('Contraseña nueva').fill('otra contraseña');
  await app.press('Cambiar contraseña');
}

test.describe('signed out', () => {
  test.beforeEach(({ app }) => app.restart());

  test('login accepts the email in capitals and with spaces', async ({
    app,
    user,
  }) => {
    await app.submitEmailForm(
      'Iniciar sesión',
      ` ${user.email.toUpperCase()} `,
    );

    await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
  });

  test('a wrong password shows inline', async ({ app, user }) => {
    await app.submitEmailForm('Iniciar sesión', user.email, 'incorrecta');

    await expect(
      app.getText('El correo o la contraseña no son correctos.'),
    ).toBeVisible();
  });

  test('a taken email shows inline', async ({ app, user }) => {
    await app.submitEmailForm('Crear cuenta', user.email);

    await expect(
      app.getText('Ya hay una cuenta con este correo'),
    ).toBeVisible();
  });

  test('a short password names the rule', async ({ app }) => {
    await app.submitEmailForm('Crear cuenta', createEmail(), 'corta');

    await expect(app.getText('Usa al menos 8 caracteres.')).toBeVisible();
  });

  test('an email that only the server rejects shows inline', async ({
    app,
  }) => {
    await app.submitEmailForm('Crear cuenta', 'dos..puntos@example.com');

    await expect(app.getText('Revisa el correo')).toBeVisible();
  });

  test('an unreachable server shows "Sin conexión"', async ({ app }) => {
    await app.network.stopServer();

    await app.submitEmailForm('Iniciar sesión', createEmail());

    await expect(app.getText('Sin conexión')).toBeVisible();
  });

  test('a mailed code resets the password and signs in', async ({
    app,
    user,
  }) => {
    await submitNewPassword(app, await requestResetCode(app, user.email));

    await expect(app.getButton('Saldo: 5 créditos')).toBeVisible();
  });

  test('a code replaced by a resend is rejected', async ({ app, user }) => {
    const code = await requestResetCode(app, user.email);
    await app.press('Reenviar código');
    await expect(app.getText('Código reenviado')).toBeVisible();

    await submitNewPassword(app, code);

    await expect(
      app.getText('El código no es correcto o ha caducado.'),
    ).toBeVisible();
  });

  test('an Apple account starts again with five credits after its deletion', async ({
    app,
  }) => {
    await app.press('Continuar con Apple');
    await (await app.getSignedInUser()).ask();
    await app.deleteAccount();

    await app.press('Continuar con Apple');

    expect(await (await app.getSignedInUser()).getLedger()).toEqual([
      ['signup', 5],
    ]);
  });

  test('a cancelled Apple sign-in shows nothing', async ({ app }) => {
    await app.setControl('appleOutcome', 'cancel');

    await app.press('Continuar con Apple');

    await expect(app.getButton('Continuar con el correo')).toBeEnabled();
    await expect(app.page.getByRole('alert')).toHaveCount(0);
  });

  test('there is no Apple button where it is unsupported', async ({ app }) => {
    await app.page.goto('/?android');

    await expect(app.page.getByRole('button')).toHaveText([
      'Continuar con el correo',
    ]);
  });
});

test.describe('signed in, with a question and a draft', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.ask('plants');
    await app.startAs(user);
    await app.writeQuestion('car', 'Un borrador sin enviar');
    await app.press('Volver');
  });

  test('signing out clears the device', async ({ app }) => {
    await app.signOut();

    await expect
      .poll(() => app.readDeviceStorage())
      .not.toMatch(/user\/|dev\/session/);
  });

  test('signing out works offline', async ({ app }) => {
    await app.setOffline(true);

    await app.signOut();

    await expect
      .poll(() => app.readDeviceStorage())
      .not.toContain('dev/session');
  });

  test('an expired session keeps the draft', async ({ app, user }) => {
    await user.send('POST', '/auth/logout');
    await app.restart();
    await expect(app.getText('Tu sesión ha caducado')).toBeVisible();

    await app.submitEmailForm('Iniciar sesión', user.email);

    await app.openTopic('car');
    await expect(app.questionField).toHaveValue('Un borrador sin enviar');
  });

  test('account deletion clears the device', async ({ app }) => {
    await app.deleteAccount();

    await expect
      .poll(() => app.readDeviceStorage())
      .not.toMatch(/user\/|dev\/session/);
  });

  test('account deletion whose response was lost still clears the device', async ({
    app,
  }) => {
    await app.network.dropResponses(/^DELETE \/account/);

    await app.deleteAccount();

    await expect(app.getText('Hemos borrado tu cuenta')).toBeVisible();
    await expect.poll(() => app.readDeviceStorage()).not.toContain('user/');
  });

  test('a failed account deletion is shown and keeps the session', async ({
    app,
  }) => {
    await app.network.stopServer(/^DELETE/);

    await app.deleteAccount();

    await expect(app.getText('No se ha podido borrar la cuenta')).toBeVisible();
    expect(await app.readDeviceStorage()).toContain('dev/session');
  });

  test('a double tap on the first deletion step deletes nothing', async ({
    app,
    user,
  }) => {
    await app.openTab('Perfil');
    await app.press('Borrar cuenta');

    await app.getButton('Continuar').dblclick();

    await expect(app.page.getByRole('dialog')).toBeHidden();
    expect(await user.getBalance()).toBe(4);
  });

  test('the deletion sheet links to the subscription page', async ({ app }) => {
    await app.openTab('Perfil');
    await app.press('Borrar cuenta');

    await app.getDialogButton('Gestionar suscripción').click();

    await expect(app.systemAction).toHaveText('Opened the subscription page');
  });
});
