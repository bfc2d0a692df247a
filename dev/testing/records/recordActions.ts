import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAction,
  scanAndConnect,
  type RenderedApp,
} from '..';
import type { FakeServicesOptions } from '../../FakeServices';
import type { SimulatedMonitor } from '../../FakeTransport';

/** Long enough for a save that first waits for a frame. */
const SAVE_DURATION_MS = 3_000;

export async function renderConnectedApp(options?: FakeServicesOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await scanAndConnect();
  return app;
}

export async function openThresholds(): Promise<void> {
  await openTab('Configuration');
  await pressButton(/^Thresholds,/);
}

export async function saveSection(title: string): Promise<void> {
  await pressButton(`Save ${title}`);
  await advanceTime(SAVE_DURATION_MS);
}

/** Requires the open Thresholds form, and a value that needs no confirmation. */
export async function saveTrip(text: string): Promise<void> {
  await enterText('Trip', text);
  await saveSection('Thresholds');
}

/** Drops the link during the write, keeps it down, and ends on Device Info with no draft. */
export async function saveTripUnconfirmed(monitor: SimulatedMonitor, text: string): Promise<void> {
  monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected', isApplied: true });
  await openThresholds();
  await enterText('Trip', text);
  await pressButton('Save Thresholds');
  await runAction(() => monitor.powerOff());
  await openTab('Device Info');
  await pressButton('Discard');
}

export async function openReport(): Promise<void> {
  await openTab('Device Info');
  await pressButton('Commissioning report');
}

/** Requires the open report screen. Returns the HTML that reached the PDF writer. */
export async function shareReport({ fakes }: RenderedApp): Promise<string> {
  await pressButton('Share PDF');
  return fakes.pdfWriter.sharedFiles.at(-1)!.html;
}

/** Requires the Device Info tab. */
export async function chooseSettingsFile({ fakes }: RenderedApp, text: string): Promise<void> {
  fakes.documentPicker.chosenFile = { fileName: 'T2.json', text };
  await pressButton('Load settings from a file');
}

export function getCheckbox(title: string) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${title},`) });
}

export function toggleCheckbox(title: string): Promise<void> {
  return pressElement(getCheckbox(title));
}
