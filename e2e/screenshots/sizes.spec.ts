import { test } from '../support/fixtures';
import { capture } from './capture';
import { SAMPLE_HISTORY, serveQuestions } from './sampleData';

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
]) {
  test.describe(`${viewport.width} pt`, () => {
    test.use({ viewport });

    test('main screens', async ({ app, user }) => {
      await app.restart();
      await capture(app, 'main-welcome', app.getButton('Continuar con Apple'));
      await app.press('Continuar con el correo');
      await app.openTab('Iniciar sesión');
      await capture(app, 'main-email', app.getHeading('Hola de nuevo'));
      await app.startAs(user);
      await capture(app, 'main-home', app.getButton('Saldo: 5 créditos'));
      await app.writeQuestion('pets');
      await app.addPhoto();
      await capture(app, 'main-ask', app.sendButton);
      await app.press('Volver');
      await app.ask('plants');
      await capture(app, 'main-answer', app.getButton('Compartir'));
      await serveQuestions(app, SAMPLE_HISTORY);
      await app.restart();
      await app.openTab('Historial');
      await capture(app, 'main-history', app.getText('Mi gata'));
      await app.openTab('Perfil');
      await capture(app, 'main-profile', app.getText(user.email));
      await app.press('Borrar cuenta');
      await capture(app, 'main-delete-account', app.getButton('Continuar'));
      await app.press('Cancelar');
      await app.press(/^Créditos/);
      await capture(app, 'main-credits', app.getButton(/^Suscribirme/));
    });
  });
}
