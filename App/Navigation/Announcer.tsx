import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeAlert } from '../Models/AlertEvent';
import { selectAlertLog } from '../Stores/Alerts/selectors';
import { selectDeviceConfig } from '../Stores/Config/selectors';
import { useAppSelector, useAppStore } from '../Stores/hooks';
import { selectLinkStatus } from './linkStatus';

function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Tells screen reader users about connection changes and new alerts, never about readings. */
export function Announcer(): null {
  const store = useAppStore();
  const statusText = useAppSelector(state => selectLinkStatus(state)?.announcement);
  const { active: activeAlerts } = useAppSelector(selectAlertLog);
  const announcedAlerts = useRef(activeAlerts);

  useEffect(() => {
    if (statusText) {
      announceText(statusText);
    }
  }, [statusText]);

  useEffect(() => {
    for (const alert of activeAlerts) {
      if (!announcedAlerts.current.includes(alert)) {
        const { names } = selectDeviceConfig(store.getState());
        announceText(`Alert: ${describeAlert(alert.cause, names).summary}`);
      }
    }
    announcedAlerts.current = activeAlerts;
  }, [activeAlerts, store]);

  return null;
}
