import { test } from '../support/fixtures';
import { capture } from './capture';
import { SAMPLE_HISTORY, serveQuestions } from './sampleData';

test('without content', async ({ app, user }) => {
  const openHistory = async () => {
    await app.restart();
    await app.openTab('Historial');
  };
  await app.storeSession(user);
  await app.network.holdRequests(/./);
  await app.restart();
  await capture(app, 'home-loading', app.getButton('Saldo'));
  await app.openTab('Historial');
  await capture(app, 'history-loading', app.page.getByRole('progressbar'));
  await app.openTab('Perfil');
  await capture(app, 'profile-loading', app.page.getByRole('progressbar'));
  await app.press('Créditos');
  await capture(app, 'credits-loading', app.getHeading('Créditos'));
  await app.network.rejectRequests(/./, 503, 'service_unavailable');
  await openHistory();
  await capture(app, 'history-error', app.getHeading('No se ha podido cargar'));
  await app.openTab('Inicio');
  await capture(app, 'home-error', app.getButton('Reintentar'));
  await app.openCredits();
  await capture(app, 'credits-error', app.getHeading('No se ha podido cargar'));
  await app.network.stopServer();
  await openHistory();
  await capture(
    app,
    'history-offline-no-cache',
    app.getHeading('Sin conexión'),
  );
  await app.network.stopIntercepting();
  await openHistory();
  await capture(app, 'history-empty', app.getButton('Ir a Inicio'));
});

test('with content', async ({ app, user }) => {
  await serveQuestions(app, SAMPLE_HISTORY);
  await app.startAs(user);
  await app.openTab('Historial');
  await app.swipeLeft(app.historyRows.nth(3));
  await capture(app, 'history-swiped', app.historyRows);
  await app
    .getText(/^Borrar$/)
    .nth(3)
    .click();
  await capture(
    app,
    'history-delete-confirmation',
    app.getButton('Borrar pregunta'),
  );
  await app.press('Cancelar');
  await app.setOffline(true);
  await capture(app, 'history-offline', app.getText('Puedes leer'));
  await app.openTab('Inicio');
  await capture(app, 'home-offline', app.getText('Tu historial sigue'));
  await app.openCredits();
  await capture(app, 'credits-offline', app.getText('último saldo'));
  await app.press('Volver');
  await app.openTab('Perfil');
  await capture(app, 'profile-offline', app.getText('Estos datos'));
  await app.setOffline(false);
  await app.openTab('Historial');
  await app.selectOption('Hogar');
  await capture(app, 'history-filter-empty', app.getHeading('Nada en Hogar'));
});

test('next page', async ({ app, user }) => {
  await serveQuestions(app, SAMPLE_HISTORY, 'next');
  await app.network.holdRequests(/cursor/);
  await app.startAs(user);
  await app.openTab('Historial');
  await app.historyRows.first().waitFor();
  await app.scrollDown();
  await app.getField('Cargando más').scrollIntoViewIfNeeded();
  await app.scrollDown();
  await capture(app, 'history-next-page', app.getField('Cargando más'));
});
