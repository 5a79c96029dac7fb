import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createServices } from './services';

/** Renders the whole app, with its real navigator, and waits for Home. */
export async function renderApp(services = createServices()) {
  render(<App services={services} />);
  await screen.findByRole('heading', { name: '¿En qué te ayudamos?' });
  return services;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function openTab(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}
