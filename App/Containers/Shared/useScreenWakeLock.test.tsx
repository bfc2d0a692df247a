import { advanceTime, openTab, pressButton, renderApp, scanAndConnect } from '../../../dev/testing';

async function renderDashboard() {
  const app = await renderApp();
  await scanAndConnect();
  return app;
}

test.each([
  ['the Dashboard', async () => {}],
  ['Graphs', () => openTab('Graphs')],
  ['Channel Graph', () => pressButton(/^Ch 1:/)],
  [
    'the Dashboard after Channel Graph',
    () => pressButton(/^Ch 1:/).then(() => pressButton('Back')),
  ],
])('the screen stays on for %s', async (_description, navigate) => {
  const { fakes } = await renderDashboard();
  await navigate();
  expect(fakes.keepAwake.isActive).toBe(true);
});

test.each([
  ['Device Info', () => openTab('Device Info')],
  ['the Device List', () => pressButton('Back')],
])('the screen may turn off on %s', async (_description, navigate) => {
  const { fakes } = await renderDashboard();
  await navigate();
  expect(fakes.keepAwake.isActive).toBe(false);
});

test('the screen may turn off once the data is stale', async () => {
  const { fakes, monitor } = await renderDashboard();
  monitor.flags.hasStalledFrames = true;
  await advanceTime(12_000);
  expect(fakes.keepAwake.isActive).toBe(false);
});
