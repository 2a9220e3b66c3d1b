import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, spacing } from '../../../styles';
import { Icon, type IconName } from '../icon';
import { FieldFrame, type FieldFrameProps, inputStyles } from './field-frame';

export interface InputProps extends FieldFrameProps, TextInputProps {
  icon?: IconName;
  /** A button inside the box, at its end. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input. In a form, use `TextField`. */
export function Input({
  label,
  hideLabel,
  hint,
  error,
  icon,
  action,
  style,
  ...props
}: InputProps): ReactElement {
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondaryText}
          {...props}
          style={[
            inputStyles.box,
            inputStyles.text,
            icon && styles.besideIcon,
            props.multiline && styles.multiline,
            error ? inputStyles.invalid : null,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondaryText" />
          </View>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  besideIcon: { paddingLeft: 42 },
  action: {
    position: 'absolute',
    right: spacing.xs,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  multiline: {
    minHeight: 104,
    // A phone's box grows with its text by itself.
    ...({ fieldSizing: 'content' } as object),
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  icon: {
    position: 'absolute',
    left: spacing.md,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
