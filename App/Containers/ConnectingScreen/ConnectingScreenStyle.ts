import { createThemedStyles, SIZES } from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  stepIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.icon,
    height: SIZES.icon,
  },
}));
