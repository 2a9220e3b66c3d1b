import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import {
  useDepartureArea,
  usePopularOffers,
} from '../../../hooks/use-search-form';
import { Section } from '../../ui';
import { SidewaysRow } from '../sideways-row';
import { PictureTile } from './picture-tile';

const TILE_SIZE = 148;

export function PopularDestinations(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { place } = useCatalogText();
  const area = useDepartureArea();
  const offers = usePopularOffers('domestic');
  const width = TILE_SIZE * Math.min(useWindowDimensions().fontScale, 1.8);
  if (!offers?.length) return null;
  return (
    <Section
      title={
        area
          ? t('search.home.placesFrom', { area: place(area) })
          : t('search.home.places')
      }
      hint={t('search.home.placesHint')}
    >
      <SidewaysRow>
        {offers.map(({ destination, lowestPricePerAdult, types }) => (
          <PictureTile
            key={destination.id}
            pictureId={destination.pictureId}
            title={place(destination)}
            subtitle={t('search.fromPrice', {
              price: format.yen(lowestPricePerAdult ?? 0),
            })}
            onPress={() =>
              navigation.navigate('SearchForm', {
                type: types[0],
                destinationId: destination.id,
              })
            }
            style={{ width, minHeight: TILE_SIZE }}
          />
        ))}
      </SidewaysRow>
    </Section>
  );
}
