import type { CSSProperties, ReactElement } from 'react';
import { colors, radius, sizes, spacing, typography } from '../../../styles';
import type { DateInputProps } from './date-input-props';
import { FieldFrame } from './field-frame';

/** Without an upper limit a browser waits for a six-digit year. */
const LAST_DATE = '9999-12-31';

export function DateInput({
  value,
  onChange,
  mode = 'date',
  min,
  max,
  ...frame
}: DateInputProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? LAST_DATE : undefined)}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...style,
          borderColor: frame.error ? colors.danger : colors.border,
        }}
      />
    </FieldFrame>
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.input,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.md,
  backgroundColor: colors.background,
  color: colors.text,
  fontFamily: 'system-ui, sans-serif',
  fontSize: typography.body.fontSize,
};
