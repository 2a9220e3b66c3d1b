import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  REFUND_STATUSES,
  type RefundStatus,
  type StaffRefundDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordList } from '../../components/staff';
import {
  Badge,
  Banner,
  Button,
  Card,
  ChipGroup,
  Column,
  confirm,
  ErrorBanner,
  Row,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useMemberAddress } from '../../hooks/account/use-member-address';
import {
  refreshAfterStaffWrite,
  useStaffList,
} from '../../hooks/staff/use-staff-records';
import { hasErrorCode } from '../../services/request-error';
import {
  settleRefund,
  staffRefunds,
} from '../../services/staff/staff-bookings-service';
import { showToast } from '../../stores/toast.store';
import { spacing } from '../../styles';

interface RefundProps {
  refund: StaffRefundDto;
  /** A colleague had made it while this list still showed it as owed. */
  onAlreadyMade: (refund: StaffRefundDto) => void;
}

function SettleButton({ refund, onAlreadyMade }: RefundProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().yen(refund.amountYen);
  const { method } = refund;
  const settle = useMutation({
    mutationFn: () => settleRefund(refund),
    onError: (failure) => {
      if (!hasErrorCode(failure, 'refund_already_made')) return;
      onAlreadyMade(refund);
      refreshAfterStaffWrite();
    },
    onSuccess: ({ status }) => {
      showToast(
        status === 'pending'
          ? t('staff.refund.stillStuck')
          : t(`staff.refund.settled.${method}`),
      );
      refreshAfterStaffWrite();
    },
  });
  const ask = async (): Promise<void> => {
    const sure =
      method === 'gateway' ||
      (await confirm({
        title: t('staff.refund.question', { amount }),
        message: t('staff.refund.questionHint'),
        confirmLabel: t('staff.refund.yes'),
      }));
    if (sure) settle.mutate();
  };
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t(`staff.refund.settle.${method}`)}
        busy={settle.isPending}
        onPress={() => void ask()}
      />
      {settle.error && (
        <Column style={styles.wholeLine}>
          <ErrorBanner error={settle.error} />
        </Column>
      )}
    </>
  );
}

function RefundCard({ refund, onAlreadyMade }: RefundProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {
    bookingId,
    method,
    attempts,
    nextAttemptAt,
    completedAt,
    completedBy,
  } = refund;
  const address = useMemberAddress()(refund.memberEmail);
  const booking = t('staff.booking.title', { number: refund.bookingNumber });
  const progress = completedAt
    ? [
        t('staff.refund.completedAt', { when: format.dateTime(completedAt) }),
        completedBy,
      ]
    : [
        t('staff.refund.owedSince', {
          when: format.dateTime(refund.createdAt),
        }),
        attempts > 0 && t('staff.refund.attempts', { attempts }),
        nextAttemptAt &&
          t('staff.refund.nextAttempt', {
            when: format.dateTime(nextAttemptAt),
          }),
      ];
  return (
    <Card variant="outline" style={styles.card}>
      <Column role="group" aria-label={booking} gap="sm">
        <Row wrap justify="space-between">
          <Text variant="heading">{format.yen(refund.amountYen)}</Text>
          <Badge
            tone={completedAt ? 'success' : 'warning'}
            label={t(`staff.refund.method.${method}`)}
          />
        </Row>
        <Text>{`${address} · ${t(`staff.refund.reason.${refund.reason}`)}`}</Text>
        <Text variant="small" color="secondaryText">
          {progress.filter(Boolean).join(' · ')}
        </Text>
        <Row wrap>
          <Button
            compact
            variant="outline"
            label={booking}
            onPress={() => navigation.navigate('StaffBooking', { bookingId })}
          />
          {!completedAt && (
            <SettleButton
              key={refund.id}
              refund={refund}
              onAlreadyMade={onAlreadyMade}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

/** Stays after the refund has left the list, since the money may have been handed back twice. */
function AlreadyMade({ refund }: { refund: StaffRefundDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const made = useStaffList(staffRefunds, {
    status: 'succeeded',
    q: refund.bookingNumber,
  }).data?.pages[0].items.find(({ id }) => id === refund.id);
  return (
    <Banner
      tone="danger"
      title={t('staff.refund.alreadyMade', {
        number: refund.bookingNumber,
        amount: format.yen(refund.amountYen),
      })}
      message={
        made?.completedAt
          ? t('staff.refund.alreadyMadeBy', {
              who: made.completedBy,
              when: format.dateTime(made.completedAt),
            })
          : undefined
      }
    />
  );
}

export function RefundsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RefundStatus>('pending');
  const [alreadyMade, setAlreadyMade] = useState<StaffRefundDto>();
  return (
    <RecordList
      title={t('staff.menu.StaffRefunds.title')}
      source={staffRefunds}
      params={{ status }}
      searchLabel={t('staff.booking.search')}
      firstSearch={useParams<'StaffRefunds'>().q}
      filters={
        <ChipGroup
          label={t('staff.list.filter')}
          value={status}
          onChange={setStatus}
          options={REFUND_STATUSES.map((value) => ({
            value,
            label: t(`staff.refund.status.${value}`),
          }))}
        />
      }
      header={alreadyMade && <AlreadyMade refund={alreadyMade} />}
      empty={{
        icon: 'cash-refund',
        title: t(`staff.refund.none.${status}`),
        message: t(`staff.refund.noneHint.${status}`),
      }}
      renderItem={(refund) => (
        <RefundCard refund={refund} onAlreadyMade={setAlreadyMade} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  wholeLine: { width: '100%' },
});
