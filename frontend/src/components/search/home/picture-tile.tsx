import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { colors, pictureShade, radius, spacing } from '../../../styles';
import { Column, Icon, type IconName, Picture, Tappable, Text } from '../../ui';

const TILE_WIDTH = 240;

/** A square tile that widens with the reader's text, so that a place's name stays whole. */
export function useSquareTile(size: number): ViewStyle {
  const scale = Math.min(useWindowDimensions().fontScale, 1.8);
  return { width: size * scale, minHeight: size };
}

interface PictureTileProps {
  pictureId: string | null | undefined;
  /** Stands in while there is no picture. */
  icon?: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PictureTile({
  pictureId,
  icon = 'map-marker-outline',
  title,
  subtitle,
  onPress,
  style,
}: PictureTileProps): ReactElement {
  return (
    <Tappable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {pictureId ? (
        <Picture
          picture={pictureId}
          width={TILE_WIDTH}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Column align="center" style={[StyleSheet.absoluteFill, styles.blank]}>
          <Icon name={icon} size={56} color="primary" />
        </Column>
      )}
      <LinearGradient
        colors={pictureShade}
        locations={[0, 0.35, 1]}
        style={styles.caption}
      >
        <Text variant="heading" color="inverse">
          {title}
        </Text>
        <Text variant="caption" color="inverse">
          {subtitle}
        </Text>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  blank: { paddingTop: spacing.xl, backgroundColor: colors.info },
  caption: { padding: spacing.md, paddingTop: spacing.xl },
});
