import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/use-online';
import { useSession } from '../../stores/session.store';
import { signIn } from '../../stores/sign-in';
import { spacing } from '../../styles';
import { Button, Column, ErrorBanner, Fact, Text } from '../ui';
import { SignOutNote } from './sign-out-note';

interface SignInPromptProps {
  title?: string;
  message?: string;
  /** Other ways on, below the button. */
  children?: ReactNode;
}

function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.benefits}>
      <Fact
        icon="bag-suitcase-outline"
        text={t('common.signIn.benefitTrips')}
      />
      <Fact icon="barcode-scan" text={t('common.signIn.benefitTickets')} />
      <Fact
        icon="message-text-outline"
        text={t('common.signIn.benefitMessages')}
      />
    </Column>
  );
}

/** Invites a guest to sign in, or a member whose session has ended. They come back to the screen that holds it. */
export function SignInPrompt({
  title,
  message,
  children,
}: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const isGuest = useSession(({ status }) => status !== 'expired');
  const note = useSession((session) => session.note);
  const attempt = useMutation({ mutationFn: signIn });
  return (
    <Column gap="xl" justify="center" style={styles.prompt}>
      <Column align="center">
        <Image
          aria-hidden
          source={require('../../../assets/splash-icon.png')}
          style={styles.mark}
        />
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {isGuest
            ? (title ?? t('common.signIn.required'))
            : t('common.signIn.expired')}
        </Text>
        <Text color="secondaryText" align="center">
          {isGuest
            ? (message ?? t('common.signIn.invitation'))
            : t('common.signIn.expiredHint')}
        </Text>
      </Column>
      {note ? <SignOutNote note={note} /> : isGuest && <Benefits />}
      <Column>
        <ErrorBanner error={attempt.error} />
        <Button
          label={t('common.signIn.action')}
          busy={attempt.isPending}
          onPress={attempt.mutate}
        />
        {children}
        {(isGuest || !online) && (
          <Text variant="small" color="secondaryText" align="center">
            {t(online ? 'common.signIn.newHere' : 'common.errors.offline')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingVertical: spacing.lg,
  },
  mark: { width: 88, height: 88 },
  benefits: { alignSelf: 'center', maxWidth: '100%' },
});
