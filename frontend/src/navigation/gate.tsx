import { type ReactElement, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../components/sign-in/sign-in-prompt';
import { ErrorState, LoadingState, Screen } from '../components/ui';
import { RequestError } from '../services/request-error';
import { useSession } from '../stores/session.store';
import type { Access } from './area';

const REFUSED = new RequestError('access_refused', 403);

function admits(access: Access, role: string): boolean {
  return (
    access === 'signed-in' ||
    access === role ||
    (access === 'staff' && role !== 'member')
  );
}

/** Shows sign-in or a refusal in a screen's place, so that its address and params survive sign-in. */
export function Gate({
  access,
  children,
}: {
  access: Access;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const role = useSession((session) => session.user?.role);
  if (access !== 'public' && !role) {
    return (
      <Screen title={t('common.signIn.title')}>
        <SignInPrompt message={t('common.signIn.comeBack')} />
      </Screen>
    );
  }
  if (access !== 'public' && role && !admits(access, role)) {
    return (
      <Screen title={t('common.appName')}>
        <ErrorState error={REFUSED} />
      </Screen>
    );
  }
  const loading = (
    <Screen title={t('common.loading')}>
      <LoadingState />
    </Screen>
  );
  return <Suspense fallback={loading}>{children}</Suspense>;
}
