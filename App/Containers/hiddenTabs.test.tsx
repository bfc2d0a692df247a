import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp, scanAndConnect } from '../../dev/testing';
import { layOutSparklines, openGraphs } from '../../dev/testing/graphs/chartActions';
import { MonitorScreenLayout } from '../Navigation/MonitorScreenLayout';

/** In the order in which the tabs mount. */
const TAB_NAMES = ['Dashboard', 'Graphs', 'Configuration', 'Device Info'] as const;

beforeEach(async () => {
  await renderApp();
  await scanAndConnect();
  await advanceTime(4000);
  await layOutSparklines();
  await openGraphs();
  await openTab('Configuration');
  await pressButton(/^Thermocouples/);
  await openTab('Device Info');
});

/** A component that renders gives its children new props objects. */
function capturePropsByTab() {
  return screen
    .UNSAFE_getAllByType(MonitorScreenLayout)
    .map(layout => layout.findAll(() => true).map(element => element.props));
}

async function listTabsRenderedByFrames() {
  const before = capturePropsByTab();
  await advanceTime(4000);
  const after = capturePropsByTab();
  return TAB_NAMES.filter((_name, tabIndex) =>
    after[tabIndex].some((props, index) => props !== before[tabIndex][index]),
  );
}

test.each(TAB_NAMES)('a frame renders only the visible tab: %s', async tabName => {
  await openTab(tabName);
  expect(await listTabsRenderedByFrames()).toEqual([tabName]);
});

test('a frame renders no tab behind Channel Graph', async () => {
  await openTab('Dashboard');
  await pressButton(/^Ch 1:/);
  expect(await listTabsRenderedByFrames()).toEqual([]);
});
