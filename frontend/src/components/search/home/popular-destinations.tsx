import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { useOnline } from '../../../hooks/use-online';
import {
  useDepartureArea,
  usePopularOffers,
} from '../../../hooks/search/use-search-form';
import { ErrorBanner, LoadingState, Section } from '../../ui';
import { SidewaysRow } from '../sideways-row';
import { PictureTile, useSquareTile } from './picture-tile';

const TILE_SIZE = 148;

/** Its loading and error states speak for the rest of Home, whose parts draw nothing until they load. */
export function PopularDestinations(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { place } = useCatalogText();
  const area = useDepartureArea();
  const queryClient = useQueryClient();
  const { data: offers, error, isPending } = usePopularOffers('domestic');
  const online = useOnline();
  const tile = useSquareTile(TILE_SIZE);
  if (!offers && online) {
    return isPending ? (
      <LoadingState />
    ) : (
      <ErrorBanner
        error={error}
        onRetry={() => void queryClient.invalidateQueries()}
      />
    );
  }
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
            style={tile}
          />
        ))}
      </SidewaysRow>
    </Section>
  );
}
