import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label}>
      <Column grow gap="none">
        <Text bold>{label}</Text>
        {hint ? (
          <Text variant="small" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </Column>
      <IconButton
        variant="outline"
        icon="minus"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        tabular
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        variant="outline"
        icon="plus"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
