import type { PictureDto } from '@travel-booking/contract';
import { Image } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { pictureUrl } from '../../services/picture-url';
import { colors, radius, sizes } from '../../styles';
import { Icon } from './icon';

export interface PictureProps {
  /** An id alone has no blurred copy, and shows a plain tint while it loads. */
  picture: PictureDto | string | null | undefined;
  /** Leave out when the text beside the picture says the same. */
  alt?: string;
  /** About how wide it is drawn, in points; the screen's width by default. */
  width?: number;
  aspectRatio?: number;
  rounded?: boolean;
  /** Fits inside the frame instead of filling it. */
  whole?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An uploaded picture at a size that fits, blurred until it has loaded. Memoised, since in a browser each redraw forces a layout. */
export const Picture = memo(function Picture({
  picture,
  alt = '',
  width,
  aspectRatio,
  rounded,
  whole,
  style,
}: PictureProps): ReactElement {
  const screenWidth = Math.min(
    useWindowDimensions().width,
    sizes.readableWidth,
  );
  const fit = whole ? 'contain' : 'cover';
  const [failedId, setFailedId] = useState<string>();
  const { id, placeholder }: Partial<PictureDto> =
    typeof picture === 'string' ? { id: picture } : (picture ?? {});
  return (
    <View
      aria-hidden={!alt}
      style={[styles.frame, { aspectRatio }, rounded && styles.rounded, style]}
    >
      {(!id || id === failedId) && (
        <Icon name="image-filter-hdr" size={36} color="primary" />
      )}
      {id ? (
        <Image
          source={pictureUrl(id, width ?? screenWidth)}
          placeholder={placeholder && { uri: placeholder }}
          contentFit={fit}
          placeholderContentFit={fit}
          recyclingKey={id}
          accessibilityLabel={alt}
          transition={150}
          onError={() => setFailedId(id)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.info,
  },
  rounded: { borderRadius: radius.md },
});
