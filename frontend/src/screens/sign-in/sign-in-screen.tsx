import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/sign-in/sign-in-prompt';
import { SavedTicketsButton } from '../../components/trips/saved-tickets-button';
import { Screen } from '../../components/ui';
import { useGoBack } from '../../hooks/use-navigation';
import { useSession } from '../../stores/session.store';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  const focused = useIsFocused();
  const goBack = useGoBack();
  useEffect(() => {
    if (focused && status === 'signed-in') goBack();
  }, [focused, status, goBack]);

  return (
    <Screen title={t('common.signIn.title')} invitesSignIn>
      <SignInPrompt title={t('common.signIn.welcome')}>
        {status === 'expired' && <SavedTicketsButton />}
      </SignInPrompt>
    </Screen>
  );
}
