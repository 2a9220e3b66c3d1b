import type { AccommodationDetailDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { Column, Fact, Picture, Section, Text } from '../../ui';
import { FacilityList } from '../facility-list';
import { SidewaysRow } from '../sideways-row';
import { PaidOnSpot } from './paid-on-spot';
import { RoomChoices } from './room-choices';

const TILE_WIDTH = 220;

export function HotelTab({
  hotel,
  choice,
}: {
  hotel: AccommodationDetailDto;
  choice: ProductChoice;
}): ReactElement {
  const { t } = useTranslation();
  const { read, party } = useCatalogText();
  const { offer } = choice;
  const times = [
    t('search.product.checkIn', { time: hotel.checkInTime }),
    t('search.product.checkOut', { time: hotel.checkOutTime }),
  ];
  return (
    <>
      <Section title={read(hotel, 'name')}>
        {hotel.pictureIds.length > 0 && (
          <SidewaysRow label={t('search.product.innPictures')}>
            {hotel.pictureIds.map((id) => (
              <Picture
                key={id}
                picture={id}
                width={TILE_WIDTH}
                aspectRatio={1.5}
                rounded
                style={styles.tile}
              />
            ))}
          </SidewaysRow>
        )}
        {hotel.description ? <Text>{read(hotel, 'description')}</Text> : null}
        <Column gap="sm">
          {hotel.access ? (
            <Fact icon="walk" text={read(hotel, 'access')} />
          ) : null}
          <Fact icon="map-marker-outline" text={read(hotel, 'address')} />
          <Fact icon="clock-outline" text={times.join('\n')} />
          <Fact icon="phone-outline" text={hotel.phone} />
          <PaidOnSpot inn={hotel} />
        </Column>
      </Section>
      {hotel.facilities.length > 0 && (
        <Section title={t('search.product.facilities')}>
          <FacilityList facilities={hotel.facilities} />
        </Section>
      )}
      {offer && offer.roomPlans.length > 0 && (
        <Section
          title={t('search.product.roomPlans')}
          hint={
            offer.roomPlans.length > 1
              ? t('search.product.choicesHint', { party: party(choice.party) })
              : undefined
          }
        >
          <RoomChoices choice={choice} offer={offer} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE_WIDTH } });
