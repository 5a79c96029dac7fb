import { ApiUser } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { capture, captureWhole } from './capture';
import { LONG_EMAIL } from './sampleData';

const SUBSCRIBE = /^Suscribirme/;

test('store outcomes', async ({ app, user, request }) => {
  await app.startAs(user);
  await app.openCredits();
  await app.press('Restaurar compra');
  await capture(
    app,
    'credits-nothing-to-restore',
    app.getText('ninguna suscripción'),
  );
  await app.setControl('storeOutcome', 'failure');
  await app.press(SUBSCRIBE);
  await capture(
    app,
    'credits-store-error',
    app.getText('La tienda no ha podido'),
  );
  await app.press('Volver');
  await app.openCredits();
  await capture(
    app,
    'credits-store-unavailable',
    app.getText('no está disponible'),
  );
  await app.setControl('storeOutcome', 'success');
  await app.press('Reintentar');
  await app.network.stopServer(/verify/);
  await app.press(SUBSCRIBE);
  await capture(app, 'credits-unverified', app.getText('activarla'));
  await app.network.stopIntercepting();
  await (await ApiUser.signUp(request)).subscribe(user.session.userId);
  await app.press('Restaurar compra');
  await capture(app, 'credits-in-use', app.getText('otra cuenta'));
  await app.network.holdRequests(/dev\/store/);
  await app.press(SUBSCRIBE);
  await capture(app, 'credits-purchasing', app.getText('Completando'));
});

test('Pro', async ({ app, request }) => {
  const user = await ApiUser.signUp(request, LONG_EMAIL);
  await app.startAs(user);
  await app.openCredits();
  await app.press(SUBSCRIBE);
  await capture(app, 'credits-subscribed', app.getText('Créditos Pro del mes'));
  await user.spendCredits(2);
  await user.setModelOutcome('delay');
  await user.startQuestion();
  await app.restart();
  await app.openCredits();
  await capture(app, 'credits-pro-reserved', app.getText('En reserva'));
  await app.press('Volver');
  await app.openTab('Perfil');
  await capture(app, 'profile-pro-long-email', app.getText('se renueva'));
});

test('Apple profile and its sheets', async ({ app }) => {
  await app.restart();
  await app.press('Continuar con Apple');
  await app.openTab('Perfil');
  await capture(app, 'profile-apple', app.getText('Cuenta de Apple'));
  await app.press('Privacidad');
  await captureWhole(app, 'privacy', app.getHeading('Qué guardamos'));
  await app.press('Volver');
  await app.press('Cerrar sesión');
  await capture(app, 'profile-sign-out', app.getButton('Cancelar'));
  await app.press('Cancelar');
  await app.press('Borrar cuenta');
  await app.press('Continuar');
  await capture(
    app,
    'profile-delete-step-2',
    app.getButton('Borrar definitivamente'),
  );
  await app.network.stopServer();
  await app.press('Borrar definitivamente');
  await capture(
    app,
    'profile-delete-failed',
    app.getText('No se ha podido borrar'),
  );
  await app.network.stopIntercepting();
  await app.press('Borrar definitivamente');
  await capture(app, 'welcome-account-deleted', app.getText('Hemos borrado'));
});
