import {
  priceRooms,
  roomsFor,
  roomsTotal,
  type DepartureOfferDto,
  type RoomChoiceDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { planObstacle } from '../../../utils/search/settle-trip';
import { Column } from '../../ui';
import { RoomCard } from '../rooms/room-card';

interface RoomChoicesProps {
  choice: ProductChoice;
  offer: DepartureOfferDto;
  onChosen?: () => void;
}

export function RoomChoices({
  choice,
  offer,
  onChosen,
}: RoomChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { party, trip, options, chooseOptions } = choice;
  const roomsOf = (plan: RoomChoiceDto): ReturnType<typeof roomsFor> =>
    roomsFor(party, plan.sleeps, party.rooms);
  const totalOf = (plan: RoomChoiceDto): number =>
    roomsTotal(priceRooms(offer.departure, [], plan, roomsOf(plan)));
  const chosen = trip?.quote.roomPlan;
  return (
    <Column role="radiogroup" aria-label={t('search.product.roomPlans')}>
      {offer.roomPlans.map((plan) => {
        const obstacle = planObstacle(plan, party);
        return (
          <RoomCard
            key={plan.id}
            plan={plan}
            roomCount={roomsOf(plan).length}
            differenceYen={chosen ? totalOf(plan) - totalOf(chosen) : undefined}
            selected={plan.id === chosen?.id}
            unavailable={
              obstacle && t(`search.product.planObstacle.${obstacle}`)
            }
            onPress={() => {
              chooseOptions({ ...options, roomPlanId: plan.id });
              onChosen?.();
            }}
          />
        );
      })}
    </Column>
  );
}
