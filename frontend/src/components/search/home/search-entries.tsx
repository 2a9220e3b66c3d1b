import { useNavigation } from '@react-navigation/native';
import {
  MARKETS,
  PRODUCT_TYPES_BY_MARKET,
  type Market,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePopularOffers } from '../../../hooks/search/use-search-form';
import { colors, radius, shadows, sizes, spacing } from '../../../styles';
import { Column, Icon, Row, Tappable, Text } from '../../ui';
import { TYPE_ICONS } from '../catalog-icons';
import { TypeLabel } from '../type-label';
import { PictureTile } from './picture-tile';

const MARKET_TILE_WIDTH = 130;

function MarketTile({ market }: { market: Market }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = MARKET_TILE_WIDTH * useWindowDimensions().fontScale;
  // The first places are tiles of their own just below.
  const cover = usePopularOffers(market).data?.findLast(
    ({ destination }) => destination.pictureId,
  );
  return (
    <PictureTile
      pictureId={cover?.destination.pictureId}
      icon={market === 'domestic' ? 'train' : 'airplane'}
      title={t(`common.markets.${market}`)}
      subtitle={t(`search.home.${market}`)}
      onPress={() => navigation.navigate('SearchForm', { market })}
      style={[styles.market, { flexBasis }]}
    />
  );
}

export function SearchEntries(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      <Tappable
        onPress={() => navigation.navigate('SearchForm')}
        style={styles.prompt}
      >
        <Icon name="magnify" size={24} color="accent" />
        <Text color="secondaryText">{t('search.home.prompt')}</Text>
      </Tappable>
      <Row wrap align="stretch">
        {MARKETS.map((market) => (
          <MarketTile key={market} market={market} />
        ))}
      </Row>
      <Row align="flex-start" gap="xs">
        {PRODUCT_TYPES_BY_MARKET.domestic.map((type) => (
          <Tappable
            key={type}
            aria-label={t(`common.productTypes.${type}`)}
            onPress={() => navigation.navigate('SearchForm', { type })}
            style={styles.shortcut}
          >
            <View style={styles.disc}>
              <Icon name={TYPE_ICONS[type]} size={26} color="primary" />
            </View>
            <TypeLabel bold type={type} />
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
    ...shadows.card,
  },
  market: { flexGrow: 1, flexShrink: 1, minHeight: 168 },
  shortcut: { flex: 1, gap: spacing.xs },
  disc: {
    alignSelf: 'center',
    padding: 13,
    borderRadius: radius.pill,
    backgroundColor: colors.infoFill,
  },
});
