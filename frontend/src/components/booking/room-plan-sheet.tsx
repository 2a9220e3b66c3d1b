import {
  type BookedRoomPlanDto,
  type BookingDto,
  type RoomChoiceDto,
  type RoomParty,
  roomsTotal,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  pricedAsBooked,
  roomsAvailable,
  roomsThatFit,
} from '../../utils/booking/room-prices';
import { RoomCard } from '../search/rooms/room-card';
import { Column, Sheet, Text } from '../ui';

interface RoomPlanSheetProps {
  booking: BookingDto;
  plans: RoomChoiceDto[];
  selectedId: string;
  rooms: RoomParty[];
  onChoose: (plan: RoomChoiceDto) => void;
  onClose: () => void;
}

/** The inn's rooms and meals, with prices counted from the plan that a booking has. */
export function RoomPlanSheet({
  booking,
  plans,
  selectedId,
  rooms,
  onChoose,
  onClose,
}: RoomPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const booked = booking.options.roomPlan;
  const totalOf = (plan: BookedRoomPlanDto | null): number =>
    roomsTotal(
      pricedAsBooked(booking, plan, roomsThatFit(rooms, plan?.sleeps)),
    );
  const title = t('search.product.roomPlans');
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text variant="small" color="secondaryText">
        {t('booking.options.intro')}
      </Text>
      <Column role="radiogroup" aria-label={title}>
        {plans.map((plan) => {
          const isBooked = plan.id === booked?.id;
          const needed = roomsThatFit(rooms, plan.sleeps).length;
          const shortage = plan.roomsLeft === 0 ? 'soldOut' : 'notEnough';
          return (
            <RoomCard
              key={plan.id}
              plan={plan}
              roomCount={needed}
              differenceYen={isBooked ? 0 : totalOf(plan) - totalOf(booked)}
              selected={plan.id === selectedId}
              unavailable={
                isBooked || needed <= roomsAvailable(booking, plans, plan.id)
                  ? undefined
                  : t(`booking.options.${shortage}`)
              }
              onPress={() => {
                onClose();
                if (plan.id !== selectedId) onChoose(plan);
              }}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
