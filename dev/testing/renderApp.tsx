import { render, screen } from '@testing-library/react-native';

import { App } from '../../App/App';
import { createRuntime, type Runtime } from '../../App/Services/createRuntime';
import {
  createFakeServices,
  restartFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../FakeServices';
import type { SimulatedMonitor } from '../FakeTransport';
import { advanceTime } from './advanceTime';
import { resetPhone } from './phoneEvents';

/** Local time, so that formatted times are the same in every time zone. */
export const START_TIME = new Date(2026, 2, 12, 14, 5).getTime();

export interface RenderedApp extends Runtime {
  fakes: FakeServices;
  monitors: readonly SimulatedMonitor[];
  /** The first of `monitors`. */
  monitor: SimulatedMonitor;
  /** Replaces the React tree and keeps the store and the session. */
  remount(): Promise<void>;
  /** Ends the app's process and launches it again, with the same stored data and monitors. */
  restart(): Promise<RenderedApp>;
}

/** Installs fake timers and resets the window. `renderApp` calls it. */
export function setUpPhone(): void {
  jest.useFakeTimers({ now: START_TIME });
  resetPhone();
}

/** Renders the app on any runtime. Requires `setUpPhone`. */
export async function renderRuntime(runtime: Runtime): Promise<void> {
  render(<App {...runtime} />);
  await advanceTime(0);
}

async function launchApp(fakes: FakeServices): Promise<RenderedApp> {
  const runtime = createRuntime(fakes);
  await renderRuntime(runtime);
  return {
    ...runtime,
    fakes,
    monitors: fakes.monitors,
    monitor: fakes.monitors[0],
    remount: () => {
      screen.unmount();
      return renderRuntime(runtime);
    },
    restart: () => {
      screen.unmount();
      const nextFakes = restartFakeServices(fakes);
      jest.clearAllTimers();
      return launchApp(nextFakes);
    },
  };
}

/** Launches the whole app on stand-ins, with fake timers. */
export function renderApp(options?: FakeServicesOptions): Promise<RenderedApp> {
  setUpPhone();
  return launchApp(createFakeServices(options));
}
