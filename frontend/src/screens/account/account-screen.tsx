import { useNavigation } from '@react-navigation/native';
import {
  LEGAL_PAGE_PATH,
  type Locale,
  type UserDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/sign-in/sign-in-prompt';
import {
  Badge,
  Button,
  Card,
  ChipGroup,
  Column,
  confirm,
  ListRow,
  type Option,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useLocale } from '../../hooks/use-format';
import { useUnreadNotices } from '../../hooks/messages/use-notices';
import { openLink } from '../../services/device/outside-apps';
import { serverUrl } from '../../services/device/server-address';
import { setLocale } from '../../services/i18n';
import {
  signOut,
  unsentWarnings,
  useSession,
} from '../../stores/session.store';

// Each in its own language, for whoever can't read the current one.
const LANGUAGES: Option<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
];

function Identity({ user }: { user: UserDto }): ReactElement {
  const { t } = useTranslation();
  const names =
    useLocale() === 'ja'
      ? [user.nameLocal, user.nameLatin]
      : [user.nameLatin, user.nameLocal];
  return (
    <Card variant="quiet">
      <Column gap="xs">
        <Text variant="heading">
          {names.find(Boolean) ?? t('account.welcome')}
        </Text>
        <Text variant="small" color="secondaryText">
          {user.email}
        </Text>
        <Badge label={t(`account.roles.${user.role}`)} tone="info" />
      </Column>
    </Card>
  );
}

function Menu({ user }: { user: UserDto }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unread = useUnreadNotices();
  return (
    <Column gap="none">
      {user.role !== 'member' && (
        <ListRow
          icon="briefcase-outline"
          title={t('account.console')}
          onPress={() => navigate('Staff')}
        />
      )}
      <ListRow
        icon="account-outline"
        title={t('account.profile.title')}
        subtitle={user.nameLatin ? undefined : t('account.profile.invitation')}
        onPress={() => navigate('Profile')}
      />
      <ListRow
        icon="bell-outline"
        title={t('account.notices')}
        value={unread > 0 ? t('account.unread', { unread }) : undefined}
        onPress={() => navigate('Notices')}
      />
      <ListRow
        icon="tune-variant"
        title={t('account.notifications.title')}
        onPress={() => navigate('NotificationSettings')}
      />
      <ListRow
        icon="shield-account-outline"
        title={t('account.deletion.title')}
        value={
          user.deletionRequestedAt ? t('account.deletion.requested') : undefined
        }
        onPress={() => navigate('Deletion')}
      />
    </Column>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const ask = async (): Promise<void> => {
    const question = {
      title: t('account.signOutTitle'),
      message: [t('account.signOutMessage'), ...(await unsentWarnings())].join(
        '\n\n',
      ),
      confirmLabel: t('account.signOut'),
      destructive: true,
    };
    if (await confirm(question)) await signOut();
  };
  return (
    <Button
      label={t('account.signOut')}
      icon="logout"
      variant="outline"
      onPress={() => void ask()}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, status } = useSession();
  const locale = useLocale();
  return (
    <Screen title={t('common.tabs.Account')} invitesSignIn>
      {user && <Identity user={user} />}
      {user && status === 'signed-in' ? <Menu user={user} /> : <SignInPrompt />}
      <Section title={t('account.language')}>
        <ChipGroup
          label={t('account.language')}
          options={LANGUAGES}
          value={locale}
          onChange={setLocale}
        />
      </Section>
      <ListRow
        icon="file-document-outline"
        title={t('account.legal.title')}
        onPress={() =>
          void openLink(`${serverUrl}${LEGAL_PAGE_PATH}?lang=${locale}`)
        }
      />
      {user && <SignOutButton />}
    </Screen>
  );
}
