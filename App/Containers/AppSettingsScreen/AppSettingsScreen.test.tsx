import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  scanAndConnect,
} from '../../../dev/testing';

async function selectFahrenheit() {
  await pressButton(/^App settings/);
  await pressElement(screen.getByRole('radio', { name: 'Fahrenheit (°F)' }));
  await pressButton('Back');
}

test('the unit survives a restart', async () => {
  const app = await renderApp();
  await selectFahrenheit();
  await app.restart();
  await pressButton('App settings');
  expect(screen.getByRole('radio', { name: 'Fahrenheit (°F)' })).toBeChecked();
});

test('°F chosen from Device Info changes the Dashboard', async () => {
  await renderApp({ monitors: [{ fixedTemperaturesC: { 1: 50 } }] });
  await scanAndConnect();
  await openTab('Device Info');
  await selectFahrenheit();
  await openTab('Dashboard');
  expect(screen.getByRole('button', { name: 'Ch 1: 122.0 °F, peak 122.0 °F.' })).toBeVisible();
});
