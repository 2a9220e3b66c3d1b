import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { pictureShade, radius, spacing } from '../../../styles';
import { Picture, Tappable, Text } from '../../ui';

const TILE_WIDTH = 240;

interface PictureTileProps {
  pictureId: string | null | undefined;
  title: string;
  subtitle: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PictureTile({
  pictureId,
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
      <Picture
        picture={pictureId}
        width={TILE_WIDTH}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={pictureShade}
        locations={[0, 0.45, 1]}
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
  caption: { padding: spacing.md, paddingTop: spacing.xl },
});
