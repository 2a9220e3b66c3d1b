import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/use-navigation';
import { spacing } from '../../styles';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `large` is for the root of a tab, which has no back button. */
  variant: 'bar' | 'large';
  actions?: ReactNode;
  onBack?: () => void;
}

export function BackButton({
  floating,
  onPress,
}: {
  floating?: boolean;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={floating ? 'floating' : 'plain'}
      onPress={onPress ?? goBack}
    />
  );
}

export function Header({
  title,
  subtitle,
  variant,
  actions,
  onBack,
}: HeaderProps): ReactElement {
  const large = variant === 'large';
  return (
    <Row gap="xs" style={large ? styles.large : styles.bar}>
      {!large && <BackButton onPress={onBack} />}
      <Column grow gap="none">
        <Text
          role="heading"
          variant={large ? 'display' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
