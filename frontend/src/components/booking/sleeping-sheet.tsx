import {
  assignRooms,
  type BookedRoomPlanDto,
  type BookingDto,
  partySize,
  partyTotal,
  roomProblems,
  roomsNeeded,
  roomsTotal,
  splitParty,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { problemText } from '../../services/error-text';
import { pricedAsBooked } from '../../utils/booking/room-prices';
import {
  type Guest,
  partyOf,
  roomsOfGuests,
} from '../../utils/booking/trip-picks';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  Column,
  DetailRow,
  Sheet,
  Stepper,
  Text,
} from '../ui';
import { useGuestName } from './room-list';

interface SleepingSheetProps<Person extends Guest> {
  booking: BookingDto;
  plan: BookedRoomPlanDto;
  guests: Person[];
  /** How many rooms the party can have, its own included. */
  available: number;
  onSave: (guests: Person[]) => void;
  onClose: () => void;
}

/** How many rooms, and who is in each, with what each room then costs. */
export function SleepingSheet<Person extends Guest>({
  booking,
  plan,
  guests: saved,
  available,
  onSave,
  onClose,
}: SleepingSheetProps<Person>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useGuestName();
  const [guests, setGuests] = useState(saved);
  const [count, setCount] = useState(roomsOfGuests(saved).length);
  const party = partyOf(guests);
  const rooms = pricedAsBooked(booking, plan, roomsOfGuests(guests, count));
  const problems = roomProblems(rooms, party, plan.sleeps);
  const faulty = rooms.findIndex((_, index) => problems[`rooms.${index}`]);
  const roomName = (room: number): string =>
    t('booking.rooms.numbered', { number: room + 1 });

  const shareAmong = (next: number): void => {
    const places = assignRooms(
      guests.map(({ kind }) => ({ kind })),
      splitParty(party, next),
    );
    setCount(next);
    setGuests(
      guests.map((guest, index) => ({ ...guest, room: places[index] })),
    );
  };
  return (
    <Sheet
      visible
      tall
      title={t('booking.rooms.who')}
      onClose={onClose}
      footer={
        <>
          {faulty >= 0 ? (
            <Banner
              tone="warning"
              title={roomName(faulty)}
              message={problemText(problems[`rooms.${faulty}`])}
            />
          ) : (
            <DetailRow
              strong
              label={t('booking.price.total')}
              value={format.yen(roomsTotal(rooms))}
            />
          )}
          <Button
            label={t('booking.rooms.use')}
            disabled={faulty >= 0}
            onPress={() => {
              onClose();
              onSave(guests);
            }}
          />
        </>
      }
    >
      <Stepper
        label={t('booking.rooms.count')}
        hint={t('booking.rooms.sleeps', { sleeps: plan.sleeps })}
        value={count}
        min={roomsNeeded(party, plan.sleeps)}
        max={Math.min(partySize(party), available)}
        onChange={shareAmong}
      />
      {count > 1 && (
        <Column gap="sm">
          {guests.map((guest, index) => (
            <Column key={index} gap="none">
              <Text variant="small" bold>
                {nameOf(guest)}
              </Text>
              <ChipGroup
                label={guest.nameLatin}
                options={rooms.map((_, value) => ({
                  value,
                  label: roomName(value),
                }))}
                value={guest.room}
                onChange={(room) =>
                  setGuests(
                    guests.map((other) =>
                      other === guest ? { ...guest, room } : other,
                    ),
                  )
                }
              />
            </Column>
          ))}
        </Column>
      )}
      {faulty < 0 && (
        <Card variant="quiet">
          {rooms.map((room, index) => (
            <DetailRow
              key={index}
              label={`${roomName(index)} · ${format.party(room.adults, room.children, room.infants)}`}
              value={format.yen(partyTotal(room, room))}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
