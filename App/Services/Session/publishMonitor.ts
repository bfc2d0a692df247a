import type { ConnectionTarget } from '../../Models/Connection';
import { selectHasEndSessionWarning } from '../../Stores/ChangeLog/selectors';
import { selectDeviceInfo, selectHasSession } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { deviceRemembered } from '../../Stores/KnownDevices/slice';
import { sessionResumed, sessionStarted } from '../../Stores/sessionActions';
import { toastRequested } from '../../Stores/Toast/slice';
import type { MonitorDescription } from './establishLink';
import { UNNAMED_MONITOR } from './ScanResults';

/** Remembers a monitor that was just read, and starts or resumes its session. */
export function publishMonitor(
  store: AppStore,
  target: ConnectionTarget,
  { info, config }: MonitorDescription,
  ts: number,
): void {
  const state = store.getState();
  const previousSerial = selectHasSession(state) ? selectDeviceInfo(state).serial : null;

  if (!target.isDemo) {
    // A reconnect sees no advertisement, and `target` may name a monitor that has been replaced.
    const hasName = previousSerial === null && target.advertisedName !== UNNAMED_MONITOR;
    store.dispatch(
      deviceRemembered({
        id: target.id,
        advertisedName: hasName ? target.advertisedName : null,
        serial: info.serial,
        firmware: info.firmware,
        lastConnectedAt: new Date(ts).toISOString(),
      }),
    );
  }

  if (previousSerial === info.serial) {
    store.dispatch(sessionResumed({ info, config, ts }));
    return;
  }
  const hadUnfinishedWork = selectHasEndSessionWarning(state);
  store.dispatch(sessionStarted({ target, info, config, ts }));
  if (previousSerial !== null) {
    const reminder = hadUnfinishedWork ? ` Check the settings of ${previousSerial} again.` : '';
    store.dispatch(
      toastRequested({
        tone: 'warning',
        title: 'Connected to a different monitor',
        message: `Its serial number is ${info.serial}, not ${previousSerial}. Earlier readings and unsaved changes were cleared.${reminder}`,
      }),
    );
  }
}
