import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../styles';

/** Write each name out in quotes: the web build keeps only the glyphs it finds in the source. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Centres it on the first line of such text, at any text size. */
  beside?: TextVariant;
}

/** Decoration only: whatever holds an icon carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
  beside,
}: IconProps): ReactElement {
  const line = beside
    ? typography[beside].lineHeight * PixelRatio.getFontScale()
    : size;
  const height = Math.max(size, line);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height, lineHeight: height }}
    />
  );
});
