import { judge, MAX_MESSAGE_LENGTH, textRule } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextStyle } from 'react-native';
import { useMessageDraft } from '../../hooks/messages/use-message-draft';
import { problemText } from '../../services/error-text';
import { queueMessage } from '../../stores/messages/outbox.store';
import { colors, radius, sizes, spacing, typography } from '../../styles';
import { Column, Icon, Row, Tappable, Text } from '../ui';

const BODY_RULE = textRule({ max: MAX_MESSAGE_LENGTH });
const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

/** A phone's field grows with its text by itself; a browser's has to be told. */
const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

interface MessageComposerProps {
  bookingId: string;
  onQueued: () => void;
}

export function MessageComposer({
  bookingId,
  onQueued,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useMessageDraft(bookingId);
  const [isStoring, setStoring] = useState(false);
  const [wasNotStored, setNotStored] = useState(false);
  const body = text.trim();
  const length = [...body].length;
  const problem = body ? judge(BODY_RULE, body) : null;
  const canSend = body !== '' && !problem && !isStoring;
  const error = problem
    ? problemText(problem)
    : wasNotStored && t('messages.thread.notStored');

  const send = async (): Promise<void> => {
    setStoring(true);
    try {
      await queueMessage(bookingId, body);
      setText('');
      setNotStored(false);
      onQueued();
    } catch {
      setNotStored(true);
    }
    setStoring(false);
  };

  return (
    <Column gap="xs">
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('messages.thread.field')}
          aria-invalid={Boolean(problem)}
          placeholder={t('messages.thread.placeholder')}
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={setText}
          style={[
            styles.field,
            GROWS_WITH_TEXT,
            problem ? styles.invalid : null,
          ]}
        />
        <Tappable
          aria-label={t('messages.thread.send')}
          disabled={!canSend}
          onPress={() => void send()}
          style={[styles.send, !canSend && styles.idle]}
        >
          <Icon
            name="arrow-up"
            size={24}
            color={canSend ? 'inverse' : 'secondaryText'}
          />
        </Tappable>
      </Row>
      {(error || length >= COUNT_FROM) && (
        <Row wrap justify="space-between">
          <Text role="alert" variant="small" color="danger">
            {error}
          </Text>
          <Text
            variant="small"
            tabular
            color={problem ? 'danger' : 'secondaryText'}
            style={styles.count}
          >
            {length} / {MAX_MESSAGE_LENGTH}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.touchTarget / 2,
    fontSize: typography.body.fontSize,
    lineHeight: 22,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  send: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  idle: { backgroundColor: colors.fill },
  count: { flexShrink: 0 },
});
