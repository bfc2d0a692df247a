import { createCardStyle } from '../../Components/Card';
import { createThemedStyles, RADII, SPACING, TEXT_STYLES } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  spreadLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  shrinkingText: { flexShrink: 1 },

  hottestCard: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },

  channelCard: { ...createCardStyle(colors), flexGrow: 1, paddingVertical: SPACING.sm },
  narrowChannelCard: { paddingHorizontal: SPACING.sm },
  warningCard: { borderColor: colors.warning, backgroundColor: colors.warningBackground },
  criticalCard: { borderColor: colors.critical, backgroundColor: colors.criticalBackground },
  channelTitle: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  channelName: { flex: 1 },
  readingLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TEXT_STYLES.reading.lineHeight,
  },
  tabletReadingLine: { minHeight: 128 },
  sparkline: { flex: 1, alignSelf: 'stretch', marginVertical: SPACING.xs },

  disabledCard: {
    flexGrow: 1,
    alignContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.card,
  },
  disabledState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },

  auxiliaryCard: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  auxiliaryReading: { flexGrow: 1 },

  relayChip: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
  },
  staleRelayChip: { borderStyle: 'dashed', borderColor: colors.outline },
  relayLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
