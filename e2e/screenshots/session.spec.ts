import { expect, test } from '../harness';

test('a reconnect that finds another monitor', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.scanAndConnect();

  await app.evaluateFakes(({ monitors: [monitor] }) => {
    monitor.identity = { ...monitor.identity, serial: 'SIM8-31055' };
    monitor.dropLink();
  });
  await app.advanceTime(1_500);

  await expect(page.getByText('Connected to a different monitor').first()).toBeVisible();
  await captureScreen('dashboard-different-monitor');
});
