import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { advanceTime, renderApp, runAction, scanAndConnect } from '../../../dev/testing';
import { layOutSparklines } from '../../../dev/testing/graphs/chartActions';
import { parsePath } from '../../../dev/testing/graphs/parsePath';
import { LIGHT_THEME } from '../../Theme';

/** Streams each of `temperaturesC` on channel 1 for 10 s. */
async function renderSparklines(...temperaturesC) {
  const app = await renderApp({ monitors: [{ fixedTemperaturesC: { 1: temperaturesC[0] } }] });
  await scanAndConnect();
  await layOutSparklines();
  for (const tempC of temperaturesC) {
    app.monitor.setChannelTemperature(1, tempC);
    await advanceTime(10_000);
  }
  return app;
}

const getFirstPath = () => screen.UNSAFE_getAllByType(Path)[0].props;

function measureLineHeight() {
  const ys = parsePath(getFirstPath().d).flatMap(line => line.map(point => point.y));
  return Math.max(...ys) - Math.min(...ys);
}

test('a trend fills the height', async () => {
  await renderSparklines(60, 80);
  expect(measureLineHeight()).toBeGreaterThan(20);
});

test('noise stays nearly flat', async () => {
  await renderSparklines(60, 60.3);
  expect(measureLineHeight()).toBeLessThan(1);
});

test('a missing reading is a gap', async () => {
  await renderSparklines(60, null, 60);
  expect(parsePath(getFirstPath().d)).toHaveLength(2);
});

test('a stale line is grey', async () => {
  const { monitor } = await renderSparklines(60);
  await runAction(() => monitor.powerOff());
  expect(getFirstPath().stroke).toBe(LIGHT_THEME.colors.outline);
});
