import { Image, type ImageStyle } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../styles';
import type { BarcodeFit } from '../../../utils/trips/barcode-fit';

// Browsers smooth a scaled image unless told not to. A phone ignores the property.
const CRISP = { imageRendering: 'pixelated' } as ImageStyle;

function dataUriOf(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(''))}`;
}

interface BarcodeImageProps {
  png: Uint8Array;
  fit: BarcodeFit;
  label: string;
  onDisplay?: () => void;
}

/** Draws the very bytes that were checked, and leaves no copy in the image cache. */
export function BarcodeImage({
  png,
  fit: { width, height, turned },
  label,
  onDisplay,
}: BarcodeImageProps): ReactElement {
  const uri = useMemo(() => dataUriOf(png), [png]);
  const place = turned
    ? {
        width: height,
        height: width,
        transform: [{ translateX: width }, { rotate: '90deg' }],
        transformOrigin: 'top left',
      }
    : { width, height };
  return (
    <View testID="barcode" style={[styles.paper, { width, height }]}>
      <View style={[styles.image, place]}>
        <Image
          // A new view, so that the last traveller's code never lingers under the next one's name.
          key={uri}
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          accessibilityIgnoresInvertColors
          contentFit="fill"
          cachePolicy="none"
          // A browser would otherwise wait a frame or two to learn that it is in view.
          loading="eager"
          transition={0}
          onDisplay={onDisplay}
          style={[StyleSheet.absoluteFill, CRISP]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.background },
  image: { position: 'absolute', top: 0, left: 0 },
});
