import { createThemedStyles } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  detail: { textAlign: 'center' },
}));
