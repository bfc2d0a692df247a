import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  scanAndConnect,
  type RenderedApp,
} from '..';
import type { MonitorOptions } from '../../FakeTransport';

export function toggleSection(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title},`));
}

/** Connects to a monitor whose hottest channel is 2, at 83.5 °C, and expands one section. */
export async function openSection(title: string, options?: MonitorOptions): Promise<RenderedApp> {
  const app = await renderApp({ monitors: [{ fixedTemperaturesC: { 2: 83.5 }, ...options }] });
  await scanAndConnect();
  await openTab('Configuration');
  await toggleSection(title);
  return app;
}

export function chooseOption(name: string): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name: string): Promise<void> {
  return pressElement(screen.getByRole('switch', { name }));
}

/** Returns the section's header if it has the unsaved dot, and otherwise null. */
export function queryUnsavedHeader(title: string) {
  return screen.queryByLabelText(new RegExp(`^${title}, unsaved changes`));
}
