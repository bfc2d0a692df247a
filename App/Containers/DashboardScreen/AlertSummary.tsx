import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { createCardStyle } from '../../Components/Card';
import { Icon, type IconName } from '../../Components/Icon';
import { createNoticeStyle } from '../../Components/Notice';
import { TONES, type Tone } from '../../Components/tones';
import { Touchable } from '../../Components/Touchable';
import { formatCount } from '../../Helpers/formatCount';
import { formatClockTime } from '../../Helpers/timeText';
import { describeAlert, getAlertSeverity, type AlertEvent } from '../../Models/AlertEvent';
import type { NamesConfig } from '../../Models/DeviceConfig';
import { selectAlertLog } from '../../Stores/Alerts/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectHasFrame, selectStaleFrameTime } from '../../Stores/Live/selectors';
import { SPACING, useTheme, type ColorName } from '../../Theme';

interface Summary {
  text: string;
  count?: string;
  icon: IconName;
  iconColor: ColorName;
  textColor: ColorName;
  /** Set for current alerts, which look like a notice. */
  tone?: Tone;
}

const STALE_STYLE = {
  icon: 'clock-outline',
  iconColor: 'textSecondary',
  textColor: 'textSecondary',
} as const;

function summarizeAlerts(
  alerts: AlertEvent[],
  names: NamesConfig,
  staleFrameTime: number | null,
): Summary {
  const count = formatCount(alerts.length, 'alert');
  const cause = alerts.at(0)?.cause;
  if (staleFrameTime !== null) {
    const suffix = `as of ${formatClockTime(staleFrameTime)}`;
    return cause
      ? { ...STALE_STYLE, text: `${describeAlert(cause, names).summary} ${suffix}`, count }
      : { ...STALE_STYLE, text: `No alerts ${suffix}` };
  }
  if (!cause) {
    return { text: 'No alerts', icon: 'check-circle', iconColor: 'success', textColor: 'text' };
  }
  const tone = getAlertSeverity(cause);
  const { icon, color } = TONES[tone];
  const text = describeAlert(cause, names).summary;
  return { text, count, icon, iconColor: color, textColor: color, tone };
}

/** The most severe alert and the alert count. */
export function AlertSummary({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { names } = useAppSelector(selectDeviceConfig);
  const { active } = useFocusedSelector(selectAlertLog);
  const hasFrame = useFocusedSelector(selectHasFrame);
  const staleFrameTime = useFocusedSelector(selectStaleFrameTime);
  const { text, count, icon, iconColor, textColor, tone }: Summary = hasFrame
    ? summarizeAlerts(active, names, staleFrameTime)
    : { ...STALE_STYLE, text: 'Waiting for the first reading' };

  return (
    <Touchable
      aria-label={count ? `${count}: ${text}` : text}
      accessibilityHint="Opens Alerts"
      onPress={onPress}
      style={[styles.summary, tone ? createNoticeStyle(colors, tone) : createCardStyle(colors)]}
    >
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.texts}>
        <AppText weight="medium" color={textColor} style={styles.text}>
          {text}
        </AppText>
        {count && <AppText color={textColor}>{count}</AppText>}
      </View>
      <Icon name="chevron-right" size={22} color={tone ? textColor : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: '60%' },
});
