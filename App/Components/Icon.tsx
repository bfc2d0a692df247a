import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { SIZES, useTheme, type ColorName } from '../Theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The text or control beside it carries the accessible name. */
export function Icon({ name, size = SIZES.icon, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
