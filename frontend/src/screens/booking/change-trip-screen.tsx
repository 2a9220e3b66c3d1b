import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeDone } from '../../components/booking/change/change-done';
import { ChangeEditor } from '../../components/booking/change/change-editor';
import { ChangeReview } from '../../components/booking/change/change-review';
import { CheckingPayment } from '../../components/booking/checking-payment';
import { QueryState, RowSkeletons, Screen } from '../../components/ui';
import { useHasPassed } from '../../hooks/booking/use-countdown';
import {
  type ChangingTrip,
  useChangingTrip,
} from '../../hooks/booking/use-trip-change';
import { useParams } from '../../hooks/use-navigation';
import { type ChangeDraft, draftFrom } from '../../utils/booking/change-draft';

/** The address names the quote, and the server's word on that quote decides what is shown. */
function ChangeFlow({ trip }: { trip: ChangingTrip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeId, leg } = useParams<'ChangeTrip'>();
  const { openChange, history } = trip;
  const [draft, setDraft] = useState<ChangeDraft>(() =>
    draftFrom(
      trip,
      changeId && openChange?.id === changeId ? openChange.after : trip,
    ),
  );
  // A draft is of one version of the trip.
  const [version, setVersion] = useState(history.length);
  const [isOvertaken, setOvertaken] = useState(false);
  if (version !== history.length) {
    setVersion(history.length);
    setOvertaken(true);
    setDraft(draftFrom(trip));
  }
  const timeIsUp = useHasPassed(trip.changeEndsAt);
  const open = timeIsUp ? null : openChange;
  const show = (id: string | undefined): void => {
    setOvertaken(false);
    navigation.setParams({ changeId: id, leg: undefined } as never);
  };

  const made = history.find(({ id }) => id === changeId);
  if (made) return <ChangeDone trip={trip} entry={made} />;
  if (open && open.id === changeId)
    return (
      <ChangeReview
        trip={trip}
        change={open}
        onQuoted={show}
        onEdit={() => {
          setDraft(draftFrom(trip, open.after));
          show(undefined);
        }}
      />
    );
  if (changeId && !open && trip.checkingPayment)
    return (
      <CheckingPayment
        title={t('booking.change.title')}
        message={t('booking.change.checking')}
      />
    );
  return (
    <ChangeEditor
      key={version}
      trip={trip}
      draft={draft}
      firstPick={isOvertaken ? undefined : leg}
      isOvertaken={isOvertaken}
      hasLapsed={Boolean(changeId)}
      waitingId={open?.id}
      onDraft={setDraft}
      onQuoted={show}
    />
  );
}

export function ChangeTripScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useChangingTrip(useParams<'ChangeTrip'>().bookingId);
  if (query.data) return <ChangeFlow trip={query.data} />;
  return (
    <Screen title={t('booking.change.title')}>
      <QueryState query={query} skeleton={<RowSkeletons />} />
    </Screen>
  );
}
