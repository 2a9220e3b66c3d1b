import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';
import { problemText } from '../../../services/error-text';
import { ChipGroup, type Option } from '../chip';
import { SwitchRow, type SwitchRowProps } from '../switch-row';
import { BirthDateButton } from './birth-date-button';
import { DateInput } from './date-input';
import type { DateInputProps } from './date-input-props';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Input, type InputProps } from './input';
import { Select, type SelectProps } from './select';

export interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type FieldProps<Values extends FieldValues, Props> = Bound<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** A form field's value and handlers, with its problem code already put into words. */
export function useField<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>): UseControllerReturn<Values>['field'] & {
  error: string | undefined;
} {
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    error: fieldState.error && problemText(fieldState.error.message),
  };
}

/** For text and for numbers: the DTO turns what was typed into its value. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, InputProps>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  return (
    <Input
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

/** Typed as digits, or on a phone chosen in the system's picker. */
export function BirthDateField<Values extends FieldValues>(
  props: FieldProps<Values, InputProps>,
): ReactElement {
  const { value, onChange } = useField(props);
  return (
    <TextField
      {...props}
      inputMode="numeric"
      action={
        <BirthDateButton
          label={props.label}
          typed={value ?? ''}
          onChange={onChange}
        />
      }
    />
  );
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, DateInputProps>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return (
    <DateInput {...props} value={value} onChange={onChange} error={error} />
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, SelectProps<unknown>>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return <Select {...props} value={value} onChange={onChange} error={error} />;
}

export function ChipsField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: FieldProps<
  Values,
  FieldFrameProps & { options: readonly Option<unknown>[] }
>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return (
    <FieldFrame {...frame} error={error}>
      <ChipGroup
        label={frame.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, SwitchRowProps>): ReactElement {
  const { value, onChange } = useField({ control, name });
  return <SwitchRow {...props} value={Boolean(value)} onChange={onChange} />;
}
