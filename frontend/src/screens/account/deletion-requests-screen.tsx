import { useMutation } from '@tanstack/react-query';
import type { DeletionRequestDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, RecordRow } from '../../components/staff';
import { Badge, confirm } from '../../components/ui';
import { useFormat } from '../../hooks/use-format';
import { refreshAfterStaffWrite } from '../../hooks/staff/use-staff-records';
import { eraseMember } from '../../services/account/account-service';
import { errorText } from '../../services/error-text';
import { hasErrorCode } from '../../services/request-error';
import { staffSource } from '../../services/staff/staff-service';
import { showToast } from '../../stores/toast.store';

const deletionRequests = staffSource<DeletionRequestDto>('deletion-requests');

function RequestRow({
  request,
}: {
  request: DeletionRequestDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const erase = useMutation({
    mutationFn: eraseMember,
    onSuccess: () => showToast(t('account.requests.erased')),
    onError: (error) =>
      showToast(
        hasErrorCode(error, 'not_found')
          ? t('account.requests.withdrawn')
          : errorText(error),
      ),
    onSettled: refreshAfterStaffWrite,
  });
  const obstacle =
    request.tripsAhead > 0
      ? 'trip_ahead'
      : request.refundsOwed > 0
        ? 'refund_owed'
        : null;

  const open = async (): Promise<void> => {
    if (obstacle) return showToast(t(`account.errors.${obstacle}`));
    const agreed = await confirm({
      title: t('account.requests.confirmTitle', { email: request.email }),
      message: t('account.requests.confirmMessage'),
      confirmLabel: t('account.requests.erase'),
      destructive: true,
    });
    if (agreed) erase.mutate(request);
  };

  return (
    <RecordRow
      title={request.email}
      subtitle={[request.nameLatin, format.dateTime(request.requestedAt)]
        .filter(Boolean)
        .join(' · ')}
      badges={
        <Badge
          label={t(`account.requests.${obstacle ?? 'ready'}`)}
          tone={obstacle ? 'warning' : 'success'}
        />
      }
      onPress={() => void open()}
    />
  );
}

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      title={t('account.requests.title')}
      source={deletionRequests}
      searchLabel={t('account.requests.search')}
      empty={{
        icon: 'shield-account-outline',
        title: t('account.requests.none'),
        message: t('account.requests.noneHint'),
      }}
      renderItem={(request) => <RequestRow request={request} />}
    />
  );
}
