import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing, typography } from '../../../styles';
import { Icon, type IconName } from '../icon';
import { Column, Row } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon
        name="alert-circle-outline"
        size={18}
        color="danger"
        beside="small"
      />
      <Text variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="small" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface PickerButtonProps extends FieldFrameProps {
  /** The current choice as a person reads it. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  text,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...frame
}: PickerButtonProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${text || placeholder}`}
        onPress={onPress}
        style={[
          inputStyles.box,
          inputStyles.picker,
          frame.error ? inputStyles.invalid : null,
        ]}
      >
        <Text color={text ? 'text' : 'secondaryText'}>
          {text || placeholder}
        </Text>
        <Icon name={icon} color="secondaryText" />
      </Tappable>
    </FieldFrame>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  text: { fontSize: typography.body.fontSize, color: colors.text },
  picker: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  invalid: { borderColor: colors.danger },
});
