import type { ConnectionTarget } from '../../Models/Connection';
import { selectDeviceInfo, selectHasSession } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { deviceRemembered } from '../../Stores/KnownDevices/slice';
import { sessionResumed, sessionStarted } from '../../Stores/sessionActions';
import { toastRequested } from '../../Stores/Toast/slice';
import type { MonitorDescription } from './establishLink';

/** Remembers a monitor that was just read, and starts or resumes its session. */
export function publishMonitor(
  store: AppStore,
  target: ConnectionTarget,
  { info, config }: MonitorDescription,
  ts: number,
): void {
  if (!target.isDemo) {
    store.dispatch(
      deviceRemembered({
        id: target.id,
        advertisedName: target.advertisedName,
        serial: info.serial,
        firmware: info.firmware,
        lastConnectedAt: new Date(ts).toISOString(),
      }),
    );
  }

  const state = store.getState();
  const previousSerial = selectHasSession(state) ? selectDeviceInfo(state).serial : null;
  if (previousSerial === info.serial) {
    store.dispatch(sessionResumed({ info, config, ts }));
    return;
  }
  store.dispatch(sessionStarted({ target, info, config, ts }));
  if (previousSerial !== null) {
    store.dispatch(
      toastRequested({
        tone: 'warning',
        title: 'Connected to a different monitor',
        message: `Its serial number is ${info.serial}, not ${previousSerial}. Earlier readings and unsaved changes were cleared.`,
      }),
    );
  }
}
