import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { type ColorName, colors } from '../../styles';

/** Write each name out in quotes: the web build keeps only the glyphs it finds in the source. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
