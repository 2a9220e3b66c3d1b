import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/use-online';
import { useSignedInSince } from '../../hooks/use-signed-in-since';
import { type ErrorArea, errorText } from '../../services/error-text';
import { colors, radius, spacing } from '../../styles';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type Tone, TONES } from './tones';

export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const look = TONES[tone];
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[look.fill] }]}
    >
      <Icon
        name={icon ?? look.icon}
        size={20}
        color={look.ink}
        beside="small"
      />
      <Column grow gap="xs">
        {title ? (
          <Text variant="small" bold color={look.ink}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action && (
          <Button {...action} compact variant="outline" style={styles.action} />
        )}
      </Column>
    </Row>
  );
}

interface ErrorBannerProps extends Pick<BannerProps, 'title' | 'children'> {
  error: unknown;
  /** Whose words come first, where several areas know the code. */
  area?: ErrorArea;
  onRetry?: () => void;
}

/** Says why a request failed; nothing while `error` is empty. */
export function ErrorBanner({
  error,
  area,
  onRetry,
  ...banner
}: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isSignedInSince = useSignedInSince(error);
  if (!error) return null;
  // Signing in doesn't repeat the request, and silence would pass for success.
  return (
    <Banner
      {...banner}
      tone={isSignedInSince ? 'info' : 'danger'}
      message={
        isSignedInSince ? t('common.signIn.again') : errorText(error, area)
      }
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** A strip that appears while the device is offline. `Screen` draws one below its header. */
export function OfflineBanner({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" justify="center" style={styles.offline}>
      <Icon name="cloud-off-outline" size={16} color="inverse" />
      <Text variant="small" color="inverse">
        {message ?? t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
  offline: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.text,
  },
});
