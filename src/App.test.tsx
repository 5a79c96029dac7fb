// Behaviour that only a phone has, which the browser tests cannot reach.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  RefreshControl,
} from 'react-native';

import { createQuestion } from '../test/fixtures';
import { createResponse, mockServer } from '../test/mockServer';
import { openTab, pressButton, renderApp } from '../test/renderApp';
import { createServices } from '../test/services';
import * as topicTileModule from './screens/home/TopicTile';

const PENDING = createQuestion({ status: 'pending', answer: null });

function serveHistory(getItems: () => unknown[]) {
  mockServer({
    'GET /questions': () =>
      createResponse({ items: getItems(), nextCursor: null }),
    'GET /questions/question-1': () => createResponse(getItems()[0]),
    'DELETE /questions/question-1': () => new Response(null, { status: 204 }),
  });
}

async function triggerRowAction(actionName: string) {
  openTab('Historial');
  fireEvent(await screen.findByLabelText(/^Coche: /), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  serveHistory(() => [createQuestion()]);
});

test('on iOS the picker opens only after its sheet is dismissed', async () => {
  const { photoPicker } = await renderApp();
  await pressButton(/^Plantas/);
  await pressButton('Añadir foto');
  const { onDismiss } = screen.UNSAFE_getByType(Modal).props;
  await pressButton('Hacer una foto');
  await act(async () => undefined);
  expect(photoPicker.pickPhoto).not.toHaveBeenCalled();

  await act(async () => onDismiss());

  expect(photoPicker.pickPhoto).toHaveBeenCalledWith('camera');
});

test('sending waits while a photo is being prepared', async () => {
  const services = createServices();
  jest
    .mocked(services.photoPicker.pickPhoto)
    .mockReturnValue(new Promise(() => undefined));
  await renderApp(services);
  await pressButton(/^Plantas/);
  fireEvent.changeText(screen.getByLabelText('Tu pregunta'), 'Hojas amarillas');
  await pressButton('Añadir foto');
  const { onDismiss } = screen.UNSAFE_getByType(Modal).props;
  await pressButton('Hacer una foto');

  await act(async () => onDismiss());

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Preguntar/ })).toBeDisabled(),
  );
});

test("the keyboard hides Ask's introduction", async () => {
  await renderApp();
  await pressButton(/^Plantas/);
  const introduction = screen.getByText('¿Qué le pasa a tu planta?');

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 300 },
    });
  });

  expect(introduction).not.toBeOnTheScreen();
});

test('typing in Ask does not render Home again', async () => {
  const renderTile = jest.spyOn(topicTileModule, 'TopicTile');
  await renderApp();
  await pressButton(/^Plantas/);
  const renderCount = renderTile.mock.calls.length;

  await act(async () =>
    fireEvent.changeText(
      screen.getByLabelText('Tu pregunta'),
      'Hojas amarillas',
    ),
  );

  expect(renderCount).toBeGreaterThan(0);
  expect(renderTile).toHaveBeenCalledTimes(renderCount);
});

test('a screen reader can delete a History row', async () => {
  await renderApp();

  await triggerRowAction('delete');
  await pressButton('Borrar pregunta');

  await waitFor(() =>
    expect(
      screen.queryByLabelText(/^Coche: /, { includeHiddenElements: true }),
    ).toBeNull(),
  );
});

test('pulling History down shows a question asked elsewhere', async () => {
  await renderApp();
  openTab('Historial');
  await screen.findByLabelText(/^Coche: /);
  serveHistory(() => [createQuestion({ id: 'question-2', topic: 'home' })]);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByLabelText(/^Hogar: /)).toBeOnTheScreen();
});

test('the arrival of the answer is announced', async () => {
  serveHistory(() => [PENDING]);
  await renderApp();
  await triggerRowAction('activate');
  await screen.findByText('Preparando respuesta');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  serveHistory(() => [createQuestion()]);

  await screen.findByText('La correa patina', {}, { timeout: 2000 });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Respuesta lista.',
  );
});

test('a device without a dialer shows the emergency number', async () => {
  const services = createServices();
  jest
    .mocked(services.links.dialNumber)
    .mockRejectedValue(new Error('no dialer'));
  await renderApp(services);
  await pressButton(/^Coche/);
  await pressButton('¿Hay peligro ahora?');

  await pressButton('Llamar al 112');

  expect(
    await screen.findByText(/Marca el 112 desde un teléfono/),
  ).toBeOnTheScreen();
});
