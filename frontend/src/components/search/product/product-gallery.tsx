import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../styles';
import { Icon, Picture, PictureHeader, Tappable, Text } from '../../ui';

interface ProductGalleryProps {
  pictureIds: string[];
  title: string;
  subtitle: string;
  actions: ReactNode;
}

/** The picture header, whose pictures turn by a swipe or by its counter. */
export function ProductGallery({
  pictureIds,
  ...header
}: ProductGalleryProps): ReactElement {
  const { t } = useTranslation();
  const width = Math.min(useWindowDimensions().width, sizes.readableWidth);
  const pager = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const count = pictureIds.length;
  if (count < 2) return <PictureHeader picture={pictureIds[0]} {...header} />;

  const pictures = (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      tabIndex={0}
      role="group"
      aria-label={t('search.product.pictures')}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        setShown(Math.round(nativeEvent.contentOffset.x / width))
      }
    >
      {pictureIds.map((id) => (
        <View key={id} style={[styles.page, { width }]}>
          <Picture picture={id} style={styles.page} />
        </View>
      ))}
    </ScrollView>
  );
  const counter = (
    <Tappable
      aria-label={t('search.product.nextPicture', {
        shown: shown + 1,
        total: count,
      })}
      onPress={() =>
        pager.current?.scrollTo({ x: ((shown + 1) % count) * width })
      }
      style={styles.counter}
    >
      <Icon name="image-multiple-outline" size={18} />
      <Text variant="small" bold tabular>{`${shown + 1} / ${count}`}</Text>
    </Tappable>
  );
  return (
    <PictureHeader
      background={pictures}
      pictureControls={counter}
      {...header}
    />
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  counter: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
    ...shadows.card,
  },
});
