import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignOutNote as Note } from '../../services/session-storage';
import { forgetAccount } from '../../stores/session.store';
import { Banner, confirm } from '../ui';

/** Says why the server signed this device out, and what that left on it. */
export function SignOutNote({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  if (note.reason === 'erased')
    return (
      <Banner
        title={t('account.ended.erased')}
        message={t('account.ended.erasedHint')}
        action={{
          label: t('common.close'),
          onPress: () => void forgetAccount(),
        }}
      />
    );
  const forget = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('account.ended.forgetTitle'),
      message: t('account.ended.forgetMessage'),
      confirmLabel: t('account.ended.forget'),
      destructive: true,
    });
    if (agreed) await forgetAccount();
  };
  return (
    <Banner
      tone="warning"
      title={t('account.ended.passwordChanged')}
      message={t('account.ended.passwordChangedHint', { email: note.email })}
      action={{
        label: t('account.ended.forget'),
        onPress: () => void forget(),
      }}
    />
  );
}
