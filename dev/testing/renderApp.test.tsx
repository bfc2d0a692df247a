import { screen } from '@testing-library/react-native';

import { selectLatestFrame } from '../../App/Stores/Live/selectors';
import { advanceTime, renderApp, scanAndConnect } from '.';

test('a remount keeps the link', async () => {
  const { monitor, remount } = await renderApp();
  await scanAndConnect();

  await remount();

  expect(monitor.counters.activeLinkCount).toBe(1);
});

test('a restart keeps stored data', async () => {
  const { restart } = await renderApp();
  await scanAndConnect();

  await restart();

  expect(screen.getByRole('button', { name: /^SIM8-20417, Last connected/ })).toBeOnTheScreen();
});

test('the previous launch does not reconnect after a restart', async () => {
  const { monitor, restart } = await renderApp();
  await scanAndConnect();

  await restart();
  await advanceTime(60_000);

  expect(monitor.counters.activeLinkCount).toBe(0);
});

test('a long duration advances the clock exactly', async () => {
  await renderApp();
  await scanAndConnect();
  const startTime = Date.now();

  await advanceTime(300_001);

  expect(Date.now() - startTime).toBe(300_001);
});

test('polls complete throughout a long duration', async () => {
  const { store } = await renderApp({ monitors: [{ flags: { isPollOnly: true } }] });
  await scanAndConnect();
  const frameTimes = new Set();
  store.subscribe(() => frameTimes.add(selectLatestFrame(store.getState())?.ts));

  await advanceTime(300_000);

  expect(frameTimes.size).toBeGreaterThanOrEqual(150);
});
