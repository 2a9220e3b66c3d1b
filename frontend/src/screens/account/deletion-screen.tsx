import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  confirm,
  ErrorBanner,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useAccountChange } from '../../hooks/account/use-account';
import { useFreshUser } from '../../hooks/account/use-fresh-user';
import { useFormat } from '../../hooks/use-format';
import {
  requestDeletion,
  withdrawDeletionRequest,
} from '../../services/account/account-service';
import { useSession } from '../../stores/session.store';

export function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const requestedAt = useSession(
    (session) => session.user?.deletionRequestedAt,
  );
  useFreshUser({ staleTime: 0 });
  const asking = useAccountChange(requestDeletion);
  const withdrawing = useAccountChange(withdrawDeletionRequest);
  // A failure no longer shows once the account says that the change went through.
  const change = requestedAt ? withdrawing : asking;

  const request = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.send'),
      destructive: true,
    });
    if (agreed) asking.mutate();
  };

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        requestedAt ? (
          <Button
            label={t('account.deletion.withdraw')}
            busy={change.isPending}
            onPress={() => change.mutate()}
          />
        ) : (
          <Button
            label={t('account.deletion.request')}
            variant="danger"
            busy={change.isPending}
            onPress={() => void request()}
          />
        )
      }
    >
      <ErrorBanner error={change.error} />
      {requestedAt ? (
        <Banner
          tone="info"
          message={t('account.deletion.pending', {
            when: format.dateTime(requestedAt),
          })}
        />
      ) : null}
      {(['erased', 'kept', 'when'] as const).map((part) => (
        <Section key={part} title={t(`account.deletion.${part}Title`)}>
          <Text>{t(`account.deletion.${part}`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
