import type { ChangeDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAgree,
  useDraftStatement,
} from '../../../hooks/booking/use-draft-statement';
import {
  type ChangingTrip,
  useConfirmChange,
  useDropChange,
} from '../../../hooks/booking/use-trip-change';
import { useFormat } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { useOnline } from '../../../hooks/use-online';
import { hasErrorCode } from '../../../services/request-error';
import { useSession } from '../../../stores/session.store';
import { ConsentNote, DraftStatement } from '../../terms/draft-statement';
import { MissedWarning } from '../../terms/missed-warning';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  Screen,
  Section,
} from '../../ui';
import { HoldCountdown } from '../hold-countdown';
import { setbackOf } from '../payment-step';
import { RefusalBanner } from '../refusal-banner';
import { LateReturnNote } from '../trip-notes';
import { ChangeComparison } from './change-comparison';
import { FeeWaiver } from './fee-waiver';

interface ChangeReviewProps {
  trip: ChangingTrip;
  change: ChangeDto;
  onQuoted: (changeId: string) => void;
  onEdit: () => void;
}

function outcomeOf({ dueYen }: ChangeDto): 'due' | 'returned' | 'even' {
  if (dueYen === 0) return 'even';
  return dueYen > 0 ? 'due' : 'returned';
}

function Figures({
  trip,
  change,
}: Pick<ChangeReviewProps, 'trip' | 'change'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totalYen, feeYen, feePercent, dueYen } = change;
  return (
    <Card variant="quiet">
      <DetailRow
        label={t('booking.change.newTotal')}
        value={format.yen(totalYen)}
      />
      <DetailRow
        label={
          feeYen > 0
            ? t('booking.change.feeAt', { percent: feePercent })
            : t('booking.history.fee')
        }
        value={format.yen(feeYen)}
      />
      <DetailRow
        label={t('booking.change.alreadyPaid')}
        value={format.yen(-trip.totalYen)}
      />
      <Divider />
      <DetailRow
        strong
        label={t(`booking.change.outcome.${outcomeOf(change)}`)}
        value={format.yen(Math.abs(dueYen))}
      />
    </Card>
  );
}

/** A quote: old beside new, and what is due or returned. Until it is confirmed, the trip is as it was. */
export function ChangeReview({
  trip,
  change,
  onQuoted,
  onEdit,
}: ChangeReviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const online = useOnline();
  const isAgent = useSession((session) => session.user?.role === 'agent');
  const confirming = useConfirmChange(trip.id);
  const dropping = useDropChange(trip.id);
  const draft = useDraftStatement(trip.id, change.after);
  const agree = useAgree(draft.data, (statementVersion) =>
    confirming.mutate({ ...change, statementVersion }),
  );
  const outcome = outcomeOf(change);
  const byHand = change.settledByAgent || (isAgent && outcome === 'due');
  const setback = confirming.isPending ? null : setbackOf(change.payment);
  const amount = format.yen(Math.abs(change.dueYen));
  // The fee has risen since the quote, which can then only be asked for afresh.
  const isStale = hasErrorCode(confirming.error, 'due_changed');

  return (
    <Screen
      key={`${change.payment?.id} ${setback}`}
      title={t('booking.change.reviewTitle')}
      onBack={onEdit}
      offlineMessage={t('booking.offline')}
      top={<HoldCountdown endsAt={trip.changeEndsAt} />}
      footer={
        <>
          <RefusalBanner error={dropping.error ?? confirming.error} />
          {(!isAgent || draft.isError) && (
            <ConsentNote draft={draft} action="confirm" />
          )}
          <Button
            label={
              isStale
                ? t('booking.change.priceAgain')
                : t(
                    `booking.change.confirm.${byHand && outcome === 'due' ? 'byHand' : outcome}`,
                    { amount },
                  )
            }
            busy={confirming.isPending}
            disabled={!online || dropping.isPending || draft.isLoading}
            onPress={isStale ? onEdit : agree}
          />
          <Button
            variant="link"
            label={t('booking.change.decline')}
            busy={dropping.isPending}
            disabled={confirming.isPending}
            onPress={() => dropping.mutate(change.id, { onSuccess: goBack })}
          />
        </>
      }
    >
      {setback && (
        <Banner
          tone={setback === 'declined' ? 'danger' : 'warning'}
          title={t(`booking.payment.${setback}`)}
          message={t(
            setback === 'declined'
              ? 'booking.change.declinedHint'
              : 'booking.payment.unfinishedHint',
          )}
        />
      )}
      <MissedWarning missed={draft.data?.missed} />
      <ChangeComparison trip={trip} after={change.after} />
      <LateReturnNote daysLater={change.after.options.returnDaysLater} />
      {change.voidedTickets > 0 && (
        <Banner
          tone="warning"
          icon="ticket-outline"
          message={t('booking.change.voided', { count: change.voidedTickets })}
        />
      )}
      <Section
        title={t('booking.price.title')}
        hint={
          outcome === 'even'
            ? undefined
            : t(
                `booking.change.settled.${outcome}.${byHand ? 'byHand' : 'gateway'}`,
              )
        }
      >
        <Figures trip={trip} change={change} />
      </Section>
      {isAgent && change.feeYen > 0 && (
        <FeeWaiver trip={trip} change={change} onQuoted={onQuoted} />
      )}
      <DraftStatement draft={draft.data} />
    </Screen>
  );
}
