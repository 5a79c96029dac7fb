import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('the recovery screen starts the app again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Inicio</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Volver a empezar' }));

  expect(screen.getByText('Inicio')).toBeOnTheScreen();
});
