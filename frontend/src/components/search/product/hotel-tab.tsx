import {
  roomsNeeded,
  type AccommodationDto,
  type OfferedRoomPlanDto,
  type Party,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartureOffer } from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { Badge, Card, Column, Fact, Picture, Section, Text } from '../../ui';
import { ChoiceHeading } from '../choice-heading';
import { FacilityList } from '../facility-list';

interface RoomCardProps {
  plan: OfferedRoomPlanDto & { roomsLeft?: number | null };
  party: Party;
}

function RoomCard({ plan, party }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const rooms = roomsNeeded(party, plan.sleeps);
  return (
    <Card variant="outline">
      <ChoiceHeading name={read(plan, 'name')} choice={plan} party={party} />
      {plan.description ? (
        <Text variant="small" color="secondaryText">
          {read(plan, 'description')}
        </Text>
      ) : null}
      <Fact
        icon="silverware-fork-knife"
        text={t(`search.meals.${plan.meals}`)}
      />
      <Fact
        icon="bed-outline"
        text={t('search.product.rooms', { count: rooms, sleeps: plan.sleeps })}
      />
      {(plan.roomsLeft ?? rooms) < rooms && (
        <Badge label={t('search.product.noRooms')} />
      )}
    </Card>
  );
}

interface HotelTabProps {
  product: ProductDto;
  hotel: AccommodationDto;
  departureId: string | undefined;
  party: Party;
}

export function HotelTab({
  product,
  hotel,
  departureId,
  party,
}: HotelTabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const plans =
    useDepartureOffer(departureId).data?.roomPlans ?? product.roomPlans;
  const times = [
    t('search.product.checkIn', { time: hotel.checkInTime }),
    t('search.product.checkOut', { time: hotel.checkOutTime }),
  ];
  return (
    <>
      <Section title={read(hotel, 'name')}>
        {hotel.pictureId && (
          <Picture picture={hotel.pictureId} aspectRatio={2} rounded />
        )}
        <Column gap="sm">
          <Fact icon="map-marker-outline" text={read(hotel, 'address')} />
          <Fact icon="clock-outline" text={times.join('\n')} />
          <Fact icon="phone-outline" text={hotel.phone} />
        </Column>
      </Section>
      {hotel.facilities.length > 0 && (
        <Section title={t('search.product.facilities')}>
          <FacilityList facilities={hotel.facilities} />
        </Section>
      )}
      {plans.length > 0 && (
        <Section
          title={t('search.product.roomPlans')}
          hint={
            plans.length > 1
              ? t('search.product.choicesHint', {
                  party: format.party(party.adults, party.children),
                })
              : undefined
          }
        >
          {plans.map((plan) => (
            <RoomCard key={plan.id} plan={plan} party={party} />
          ))}
        </Section>
      )}
    </>
  );
}
