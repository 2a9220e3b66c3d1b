import { useNavigation } from '@react-navigation/native';
import type { LegDirection, TripDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuoteChange } from '../../../hooks/booking/use-trip-change';
import { useDepartureOffer } from '../../../hooks/search/use-catalog';
import { useNow } from '../../../hooks/use-now';
import { useOnline } from '../../../hooks/use-online';
import { useUnsavedGuard } from '../../../hooks/use-unsaved-guard';
import { useSession } from '../../../stores/session.store';
import {
  type ChangeDraft,
  lodged,
  requestFor,
} from '../../../utils/booking/change-draft';
import { isUnderWay } from '../../../utils/booking/change-limits';
import {
  Banner,
  Button,
  confirmDiscard,
  ErrorBanner,
  Fact,
  Screen,
  Section,
} from '../../ui';
import { BookingSummary } from '../booking-summary';
import { RefundLines } from '../refund-lines';
import { RefusalBanner } from '../refusal-banner';
import { StayChoices } from '../stay-choices';
import { LegChanges } from './leg-changes';
import { PeopleChanges } from './people-changes';

interface ChangeEditorProps {
  trip: TripDto;
  draft: ChangeDraft;
  /** Arrives with this way's timetable open. */
  firstPick: LegDirection | undefined;
  /** The quote that was on screen has ended. */
  hasLapsed: boolean;
  /** Someone else changed the trip while this screen was open. */
  isOvertaken: boolean;
  /** A quote that is still open. */
  waitingId: string | undefined;
  onDraft: (draft: ChangeDraft) => void;
  onQuoted: (changeId: string) => void;
}

export function ChangeEditor({
  trip,
  draft,
  firstPick,
  hasLapsed,
  isOvertaken,
  waitingId,
  onDraft,
  onQuoted,
}: ChangeEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const isAgent = useSession((session) => session.user?.role === 'agent');
  const offer = useDepartureOffer(
    trip.departureId,
    draft.options.returnDaysLater,
  );
  const quote = useQuoteChange(trip.id);
  const request = requestFor(trip, draft);
  useUnsavedGuard(Boolean(request), confirmDiscard);

  const booked = trip.options.roomPlan;
  const { roomPlanId } = draft.options;
  const plan =
    roomPlanId === booked?.id
      ? booked
      : offer.data?.roomPlans.find(({ id }) => id === roomPlanId);
  const onlyWayHome = !isAgent && isUnderWay(trip, now);
  const edit = (changes: Partial<ChangeDraft>): void => {
    quote.reset();
    onDraft({ ...draft, ...changes });
  };

  return (
    <Screen
      title={t('booking.change.title')}
      offlineMessage={t('booking.offline')}
      footer={
        <>
          <RefusalBanner error={quote.error} />
          <Button
            label={t('booking.change.review')}
            busy={quote.isPending}
            disabled={!request || !online}
            onPress={() =>
              request &&
              quote.mutate(request, { onSuccess: ({ id }) => onQuoted(id) })
            }
          />
        </>
      }
    >
      {(isOvertaken || hasLapsed) && (
        <Banner
          tone="warning"
          message={t(
            isOvertaken
              ? 'booking.change.overtaken'
              : 'booking.errors.change_lapsed',
          )}
        />
      )}
      {hasLapsed && (
        <RefundLines
          refunds={trip.refunds.filter(
            ({ reason }) => reason === 'late' || reason === 'old_total',
          )}
        />
      )}
      {waitingId && !request && (
        <Banner
          icon="timer-outline"
          message={t('booking.change.waiting')}
          action={{
            label: t('booking.change.openWaiting'),
            onPress: () => onQuoted(waitingId),
          }}
        />
      )}
      <BookingSummary booking={trip} />
      {!offer.data && (
        <ErrorBanner error={offer.error} onRetry={() => void offer.refetch()} />
      )}
      <LegChanges
        trip={trip}
        draft={draft}
        offer={offer.data}
        isAgent={isAgent}
        firstPick={firstPick}
        onChoose={(options) =>
          edit({ options: { ...draft.options, ...options } })
        }
      />
      {!onlyWayHome && (
        <PeopleChanges
          trip={trip}
          guests={draft.guests}
          sleeps={plan?.sleeps}
          infantTerms={
            trip.product.infantsPerAdult > 0 ? trip.product : offer.data
          }
          onChange={(guests) => edit({ guests })}
        />
      )}
      {!onlyWayHome && plan && (
        <Section title={t('booking.options.room')}>
          <StayChoices
            booking={trip}
            offer={offer.data}
            plan={plan}
            guests={draft.guests}
            onChoosePlan={({ id, sleeps }) =>
              edit({
                options: { ...draft.options, roomPlanId: id },
                guests: lodged(draft.guests, sleeps),
              })
            }
            onMoveGuests={(guests) => edit({ guests })}
          />
        </Section>
      )}
      <Fact
        icon="information-outline"
        text={t(
          onlyWayHome ? 'booking.change.underWay' : 'booking.change.intro',
        )}
      />
      {!isAgent && (
        <Button
          variant="link"
          icon="message-text-outline"
          label={t('booking.cancel.messageAgency')}
          onPress={() => navigation.navigate('Thread', { bookingId: trip.id })}
        />
      )}
    </Screen>
  );
}
