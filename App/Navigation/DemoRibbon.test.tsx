import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  scanAndConnect,
  startDemo,
} from '../../dev/testing';
import { FRAME_INTERVAL_MS } from '../Models/LiveFrame';

async function startScenario(title) {
  await pressButton(/^DEMO/);
  await pressElement(screen.getByRole('radio', { name: new RegExp(`^${title}`) }));
  await advanceTime(FRAME_INTERVAL_MS);
}

it('is absent with a real monitor', async () => {
  await renderApp();
  await scanAndConnect();

  expect(screen.queryByText('DEMO')).not.toBeOnTheScreen();
});

describe('in Demo', () => {
  beforeEach(async () => {
    await renderApp();
    await startDemo();
  });

  it('starts with the normal scenario', async () => {
    await pressButton('DEMO scenario: Normal');

    expect(screen.getByRole('radio', { name: /^Normal/ })).toBeChecked();
  });

  it('names the running scenario', async () => {
    await startScenario('Fan fault');

    expect(screen.getByRole('button', { name: /^DEMO/ })).toHaveTextContent(/Fan fault$/);
  });

  it.each([
    ['Fan fault', 'Fan bank 1: Under-current'],
    ['Shorted sensor', 'Ch 4 Core sensor is shorted'],
    ['Bad connection', 'Ch 5 Lead exit sensor has a bad connection'],
  ])('%s raises its alert', async (title, summary) => {
    await startScenario(title);

    expect(
      screen.getByRole('button', { name: new RegExp(`^1 alert: ${summary}`) }),
    ).toBeOnTheScreen();
  });

  it('Overheating trips within a minute', async () => {
    await startScenario('Overheating');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: /alerts: Trip relay is on/ })).toBeOnTheScreen();
  });

  it('Normal ends the fault', async () => {
    await startScenario('Shorted sensor');
    await startScenario('Normal');

    expect(screen.getByRole('button', { name: /^No alerts/ })).toBeOnTheScreen();
  });

  it('a new Demo starts without the previous scenario', async () => {
    await startScenario('Shorted sensor');
    await pressButton('Back');
    await startDemo();

    expect(screen.getByRole('button', { name: 'DEMO scenario: Normal' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^No alerts/ })).toBeOnTheScreen();
  });
});
