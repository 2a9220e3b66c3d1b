import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownMessage } from '../../hooks/messages/use-conversation';
import { useFormat } from '../../hooks/use-format';
import { errorText } from '../../services/error-text';
import { dropMessage, queueMessage } from '../../stores/messages/outbox.store';
import { showToast } from '../../stores/toast.store';
import { colors, radius, spacing } from '../../styles';
import { Button, Column, confirm, Icon, type IconName, Row, Text } from '../ui';

const STATE_ICONS: Record<ShownMessage['state'], IconName> = {
  pending: 'clock-outline',
  failed: 'alert-circle-outline',
  sent: 'check',
  read: 'check-all',
};

function FailedActions({
  bookingId,
  body,
  clientId,
}: Omit<ShownMessage, 'key'>): ReactElement {
  const { t } = useTranslation();
  const retry = (): void =>
    void queueMessage(bookingId, body, clientId).catch((error: unknown) =>
      showToast(errorText(error)),
    );
  const discard = async (): Promise<void> => {
    const question = {
      title: t('messages.thread.discard'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await dropMessage(clientId);
  };
  return (
    <Row gap="lg">
      <Button
        compact
        variant="dangerLink"
        label={t('common.delete')}
        onPress={() => void discard()}
      />
      <Button
        compact
        variant="link"
        icon="refresh"
        label={t('common.retry')}
        onPress={retry}
      />
    </Row>
  );
}

export const MessageBubble = memo(function MessageBubble({
  otherName,
  ...message
}: Omit<ShownMessage, 'key'> & { otherName: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { body, isOwnSide, state, at } = message;
  const ink = state === 'failed' ? 'danger' : 'secondaryText';
  return (
    <Column
      testID="message"
      gap="xs"
      align={isOwnSide ? 'flex-end' : 'flex-start'}
      style={styles.message}
    >
      <View style={[styles.bubble, isOwnSide ? styles.own : styles.other]}>
        <Text selectable>{body}</Text>
      </View>
      <Row gap="xs">
        <Text variant="caption" color="secondaryText" tabular>
          {isOwnSide ? format.time(at) : `${otherName} · ${format.time(at)}`}
        </Text>
        {isOwnSide && (
          <>
            <Icon name={STATE_ICONS[state]} size={14} color={ink} />
            <Text
              variant="caption"
              color={ink}
              bold={state === 'failed' || state === 'pending'}
              aria-live="polite"
            >
              {t(`messages.states.${state}`)}
            </Text>
          </>
        )}
      </Row>
      {state === 'failed' && <FailedActions {...message} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  message: { paddingVertical: 6 },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  own: { backgroundColor: colors.sage, borderBottomRightRadius: radius.sm },
  other: { backgroundColor: colors.fill, borderBottomLeftRadius: radius.sm },
});
