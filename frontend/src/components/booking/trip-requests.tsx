import { useQueryClient } from '@tanstack/react-query';
import {
  addDays,
  type BookingDto,
  isLiveStatus,
  mayEditRequests,
  RequestsInputDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshEverything } from '../../hooks/booking/use-booking';
import { useDtoForm } from '../../hooks/use-dto-form';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { saveRequests } from '../../services/booking/booking-service';
import { useSession } from '../../stores/session.store';
import { showToast } from '../../stores/toast.store';
import {
  Button,
  Column,
  ErrorBanner,
  Fact,
  Section,
  Sheet,
  useGuardedClose,
} from '../ui';
import { RequestFields, requestsOf } from './request-fields';

export function RequestFacts({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const { seatPreference, request, arrivalTime } = booking.options;
  return (
    <Column gap="xs">
      {seatPreference !== 'none' && (
        <Fact
          icon="seat-passenger"
          text={t('booking.requests.seat', {
            seat: t(`booking.seats.${seatPreference}`),
          })}
        />
      )}
      {arrivalTime ? (
        <Fact
          icon="clock-outline"
          text={t('booking.requests.arriving', { time: arrivalTime })}
        />
      ) : null}
      <Fact
        icon="comment-text-outline"
        text={request || t('booking.review.noRequest')}
      />
    </Column>
  );
}

function RequestsSheet({
  booking,
  onClose,
}: {
  booking: BookingDto;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { form, control, submit, submitting, error } = useDtoForm(
    RequestsInputDto,
    requestsOf(booking),
  );
  const { dirtyFields, isDirty } = form.formState;
  const save = submit(async (requests) => {
    // Only what was edited goes, so that an edit made elsewhere meanwhile stands.
    const edited = Object.entries(requests).filter(
      ([field]) => field in dirtyFields,
    );
    await saveRequests(booking.id, Object.fromEntries(edited));
    refreshEverything(queryClient);
    showToast(t('booking.requests.saved'));
    onClose();
  });
  const leave = useGuardedClose(isDirty, onClose);
  return (
    <Sheet
      visible
      title={t('booking.options.wishes')}
      onClose={leave}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} busy={submitting} onPress={save} />
        </>
      }
    >
      <RequestFields booking={booking} control={control} />
    </Sheet>
  );
}

/** A paid trip's requests. The member can edit them until the day before, and an agent at any time. */
export function TripRequests({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isAgent = useSession((session) => session.user?.role === 'agent');
  const [editing, setEditing] = useState(false);
  const isOpen = mayEditRequests(booking, useNow());
  const edit = {
    label: t('booking.review.change'),
    accessibilityLabel: t('booking.requests.edit'),
    onPress: () => setEditing(true),
  };
  return (
    <Section
      title={t('booking.options.wishes')}
      hint={
        isOpen
          ? t('booking.requests.until', {
              date: format.date(addDays(booking.departureDate, -1)),
            })
          : undefined
      }
      action={
        isOpen || (isAgent && isLiveStatus(booking.status)) ? edit : undefined
      }
    >
      <RequestFacts booking={booking} />
      {editing && (
        <RequestsSheet booking={booking} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
