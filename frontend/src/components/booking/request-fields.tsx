import {
  type BookingDto,
  partySize,
  type RequestsInputDto,
  SEAT_PREFERENCES,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, SelectField, TextField } from '../ui';

const FIRST_ARRIVAL_HOUR = 12;
const ARRIVAL_TIMES = Array.from(
  { length: (24 - FIRST_ARRIVAL_HOUR) * 2 },
  (_, half) =>
    `${FIRST_ARRIVAL_HOUR + Math.floor(half / 2)}:${half % 2 ? '30' : '00'}`,
);

export function requestsOf({
  options: { seatPreference, request, arrivalTime },
}: BookingDto): RequestsInputDto {
  return { seatPreference, request, arrivalTime };
}

export function RequestFields({
  booking,
  control,
}: {
  booking: BookingDto;
  control: Control<RequestsInputDto>;
}): ReactElement {
  const { t } = useTranslation();
  const { outboundLeg, returnLeg, roomPlan, arrivalTime } = booking.options;
  const preferences = SEAT_PREFERENCES.filter(
    (value) => value !== 'together' || partySize(booking) > 1,
  );
  const times = [...new Set([arrivalTime ?? [], ARRIVAL_TIMES].flat())].sort();
  return (
    <>
      {(outboundLeg ?? returnLeg) && (
        <ChipsField
          control={control}
          name="seatPreference"
          label={t('booking.options.seatPreference')}
          options={preferences.map((value) => ({
            value,
            label: t(`booking.seats.${value}`),
          }))}
        />
      )}
      {roomPlan && (
        <SelectField
          control={control}
          name="arrivalTime"
          label={t('booking.requests.arrivalTime')}
          options={[
            { value: null, label: t('booking.requests.undecided') },
            ...times.map((value) => ({ value, label: value })),
          ]}
        />
      )}
      <TextField
        multiline
        control={control}
        name="request"
        label={t(
          roomPlan ? 'booking.options.requestToInn' : 'booking.options.request',
        )}
        placeholder={t('booking.options.requestExample')}
      />
    </>
  );
}
