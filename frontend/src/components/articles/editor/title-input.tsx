import { ARTICLE_LIMITS } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing, typography } from '../../../styles';
import { Text } from '../../ui';

/** These two leave room for the text above a keyboard. */
const MOST_LINES = 3;
const LARGEST = 1.4;

interface TitleInputProps {
  value: string;
  onChange: (title: string) => void;
}

/** Wraps a long title. A browser's text area doesn't grow, so an unseen copy gives it its height. */
export function TitleInput({ value, onChange }: TitleInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t('articles.fields.title');
  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        numberOfLines={MOST_LINES}
        maxFontSizeMultiplier={LARGEST}
        style={[styles.type, styles.unseen]}
      >
        {value || label}
      </Text>
      <TextInput
        multiline
        blurOnSubmit
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={(title) => onChange(title.replace(/[\r\n]+/g, ' '))}
        maxLength={ARTICLE_LIMITS.title}
        maxFontSizeMultiplier={LARGEST}
        style={[StyleSheet.absoluteFill, styles.type, styles.frame]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  type: { ...typography.heading, color: colors.text, textAlignVertical: 'top' },
  unseen: { opacity: 0 },
});
