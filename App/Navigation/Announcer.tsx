import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeAlert } from '../Models/AlertEvent';
import { selectAlertLog } from '../Stores/Alerts/selectors';
import { selectDeviceConfig } from '../Stores/Config/selectors';
import { useAppSelector, useAppStore } from '../Stores/hooks';
import { selectLinkStatus } from './linkStatus';

/** Tells screen reader users about connection changes and new alerts, never about readings. */
export function Announcer(): null {
  const store = useAppStore();
  const statusText = useAppSelector(state => selectLinkStatus(state)?.announcement);
  const { active: activeAlerts } = useAppSelector(selectAlertLog);
  const announcedAlerts = useRef(activeAlerts);

  useEffect(() => {
    if (statusText) {
      AccessibilityInfo.announceForAccessibility(statusText);
    }
  }, [statusText]);

  useEffect(() => {
    const newAlerts = activeAlerts.filter(alert => !announcedAlerts.current.includes(alert));
    if (newAlerts.length > 0) {
      const { names } = selectDeviceConfig(store.getState());
      const summaries = newAlerts.map(({ cause }) => describeAlert(cause, names).summary);
      // One announcement, because on iOS each interrupts the previous one.
      AccessibilityInfo.announceForAccessibility(`Alert: ${summaries.join('. ')}`);
    }
    announcedAlerts.current = activeAlerts;
  }, [activeAlerts, store]);

  return null;
}
