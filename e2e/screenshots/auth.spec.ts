import { createEmail } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { capture } from './capture';
import { LONG_EMAIL } from './sampleData';

test('welcome', async ({ app, user }) => {
  await app.page.goto('/?android');
  await capture(
    app,
    'welcome-android',
    app.getButton('Continuar con el correo'),
  );
  await app.restart();
  await app.setControl('appleOutcome', 'failure');
  await app.press('Continuar con Apple');
  await capture(
    app,
    'welcome-apple-error',
    app.getText('No se ha podido entrar'),
  );
  await user.send('POST', '/auth/logout');
  await app.startAs(user);
  await capture(app, 'welcome-session-expired', app.getText('ha caducado'));
});

test('email form', async ({ app, user }) => {
  await app.restart();
  await app.submitEmailForm('Iniciar sesión', user.email, 'incorrecta');
  await capture(app, 'email-wrong-password', app.getText('no son correctos'));
  await app.openTab('Crear cuenta');
  await capture(app, 'email-signup', app.getText('Mínimo 8'));
  await app.press('Crear cuenta');
  await capture(app, 'email-taken', app.getText('Ya hay una cuenta'));
  await app.getField('Correo electrónico').fill(createEmail());
  await app.network.stopServer();
  await app.press('Crear cuenta');
  await capture(app, 'email-offline', app.getText('Sin conexión'));
  await app.network.rejectRequests(/auth/, 429, 'rate_limited');
  await app.press('Crear cuenta');
  await capture(app, 'email-rate-limited', app.getText('Demasiados intentos'));
  await app.network.holdRequests(/auth/);
  await app.press('Crear cuenta');
  await capture(app, 'email-submitting', app.page.getByRole('progressbar'));
});

test('password reset', async ({ app }) => {
  await app.restart();
  await app.press('Continuar con el correo');
  await app.openTab('Iniciar sesión');
  await app.press('He olvidado mi contraseña');
  await capture(app, 'reset-email', app.getButton('Enviar código'));
  await app.getField('Correo electrónico').fill(LONG_EMAIL);
  await app.press('Enviar código');
  await app.press('Reenviar código');
  await capture(app, 'reset-code-resent', app.getText('Código reenviado'));
  await app.getField('Código de 8 cifras').fill('12345678');
  await app.getField('Contraseña nueva').fill('otra contraseña');
  await app.press('Cambiar contraseña');
  await capture(app, 'reset-wrong-code', app.getText('no es correcto'));
});
