import { LinearGradient } from 'expo-linear-gradient';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, pictureShade, spacing } from '../../styles';
import { BackButton } from './header';
import { Row } from './layout';
import { Picture, type PictureProps } from './picture';
import { PinningContext } from './pinned-bar';
import { Text } from './text';

interface PictureHeaderProps {
  picture?: PictureProps['picture'];
  /** Drawn in place of the picture, such as a gallery or a saved file. */
  background?: ReactNode;
  title: string;
  subtitle?: string;
  /** Floating icon buttons at the top right. */
  actions?: ReactNode;
  /** Controls for the picture itself, which leave with it when the actions are pinned. */
  pictureControls?: ReactNode;
  height?: number;
}

/** The bar takes over as the title reaches the top of the screen. */
const CAPTION_HEIGHT = 130;

/** Past three lines on a phone, where a Japanese character is as wide as two letters. */
const isLong = (title: string): boolean =>
  title.replace(/[^ -~]/g, '..').length > 80;

/** The top of a detail screen. Use it as the first child of `<Screen header="none">`. */
export function PictureHeader({
  picture,
  background,
  title,
  subtitle,
  actions,
  pictureControls,
  height = 260,
}: PictureHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { pinned, offer } = useContext(PinningContext);
  useEffect(() => {
    offer({ offset: height - CAPTION_HEIGHT, title, actions });
    return () => offer(null);
  }, [offer, height, title, actions]);
  return (
    <View style={[styles.header, { minHeight: height + insets.top }]}>
      <View style={StyleSheet.absoluteFill}>
        {background ?? <Picture picture={picture} style={styles.picture} />}
      </View>
      <Row
        justify="space-between"
        style={[styles.bar, { marginTop: insets.top }]}
      >
        {!pinned && <BackButton floating />}
        {!pinned && (
          <Row>
            {pictureControls}
            {actions}
          </Row>
        )}
      </Row>
      <LinearGradient
        colors={pictureShade}
        locations={[0, 0.3, 1]}
        style={styles.caption}
      >
        <Text
          role="heading"
          variant={isLong(title) ? 'heading' : 'title'}
          color="inverse"
          maxFontSizeMultiplier={isLong(title) ? 1.8 : 1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="inverse">
            {subtitle}
          </Text>
        ) : null}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    backgroundColor: colors.secondaryText,
  },
  picture: { flex: 1 },
  bar: { minHeight: 68, padding: spacing.md, pointerEvents: 'box-none' },
  caption: {
    padding: spacing.lg,
    paddingTop: 56,
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
