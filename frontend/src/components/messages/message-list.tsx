import { wallClock } from '@travel-booking/contract';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type {
  Conversation,
  ShownMessage,
} from '../../hooks/messages/use-conversation';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { colors, spacing } from '../../styles';
import { ErrorBanner, Text } from '../ui';
import { MessageBubble } from './message-bubble';

export function localDay(at: number): string {
  return wallClock(at).toISOString().slice(0, 10);
}

interface MessageListProps extends Omit<Conversation, 'query'> {
  otherName: string;
  ref: Ref<FlatList<ShownMessage>>;
}

/** Inverted, so that it opens at the newest message and stays there as the keyboard rises. */
export function MessageList({
  messages,
  earlier,
  otherName,
  ref,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = localDay(useNow().getTime());

  const renderItem = ({
    item: { key, ...message },
    index,
  }: {
    item: ShownMessage;
    index: number;
  }): ReactElement => {
    const day = localDay(message.at);
    const before: ShownMessage | undefined = messages[index + 1];
    return (
      <View>
        {(!before || localDay(before.at) !== day) && (
          <Text
            variant="caption"
            bold
            color="secondaryText"
            align="center"
            style={styles.day}
          >
            {day === today ? t('messages.today') : format.fullDate(day)}
          </Text>
        )}
        <MessageBubble {...message} otherName={otherName} />
      </View>
    );
  };

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={messages}
      renderItem={renderItem}
      windowSize={7}
      onEndReached={
        earlier.exists && !earlier.isLoading && !earlier.error
          ? earlier.load
          : undefined
      }
      ListFooterComponent={
        earlier.isLoading ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.secondaryText}
          />
        ) : (
          <ErrorBanner error={earlier.error} onRetry={earlier.load} />
        )
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  day: { paddingVertical: spacing.md },
});
