import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { createNoticeStyle } from '../../Components/Notice';
import { Touchable } from '../../Components/Touchable';
import { formatCount } from '../../Helpers/formatCount';
import { formatClockTime } from '../../Helpers/timeText';
import type { DeviceConfig } from '../../Models/DeviceConfig';
import { listRestoreOptions, type LoadOption } from '../../Models/Records/LoadOption';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectConfigHistory, selectSessionStartTime } from '../../Stores/ChangeLog/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { createThemedStyles, SPACING, useIsNarrow, type ColorName } from '../../Theme';
import { LoadSettingsSheet } from './LoadSettingsSheet';

interface SummaryProps {
  title: string;
  detail: string;
  color?: ColorName;
}

function Summary({ title, detail, color = 'textSecondary' }: SummaryProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Icon name="history" color={color} />
      <View style={styles.texts}>
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={isNarrow ? 2 : 1}>
          {detail}
        </AppText>
      </View>
    </>
  );
}

interface RestoreButtonProps {
  asFound: DeviceConfig;
  foundTime: string;
  options: LoadOption[];
}

function RestoreButton({ asFound, foundTime, options }: RestoreButtonProps): ReactElement {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const changes = options.flatMap(option => option.changes);
  const title = `${formatCount(changes.length, 'setting')} changed`;
  // `changes` lead back to the settings as found, so `newText` is the value that was found.
  const detail = changes.map(({ label, newText }) => `${label} was ${newText}`).join(' · ');
  return (
    <>
      <Touchable
        aria-label={`Restore. ${title}: ${detail}`}
        style={styles.row}
        onPress={() => setIsSheetVisible(true)}
      >
        <Summary title={title} detail={detail} color="accent" />
        <AppText weight="bold" color="accent">
          Restore
        </AppText>
      </Touchable>
      <LoadSettingsSheet
        isVisible={isSheetVisible}
        title="Restore settings as found?"
        subtitle={`As read when you connected at ${foundTime}`}
        source={asFound}
        options={options}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/**
 * Shows how the monitor's settings differ from those found at connection. Except in a narrow window it
 * has two lines in every state, so the form below does not move when a save ends.
 */
export function RestoreNotice(): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  const { asFound, current, unconfirmedSave } = useAppSelector(selectConfigHistory);
  const foundTime = formatClockTime(useAppSelector(selectSessionStartTime));
  const options = listRestoreOptions(current, asFound, unit);

  if (options.length > 0) {
    return <RestoreButton asFound={asFound} foundTime={foundTime} options={options} />;
  }
  return (
    <View accessible style={[styles.row, styles.unchangedRow]}>
      {unconfirmedSave ? (
        <Summary title="Settings may have changed" detail="The last save is unconfirmed" />
      ) : (
        <Summary
          title="Saved settings are as found"
          detail={`When you connected at ${foundTime}`}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    ...createNoticeStyle(colors, 'info'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  unchangedRow: { borderLeftColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
}));
