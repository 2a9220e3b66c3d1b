import type { FieldFrameProps } from './field-frame';

export interface DateInputProps extends FieldFrameProps {
  /** `YYYY-MM-DD`, or `HH:mm` for a time. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  mode?: 'date' | 'time';
  min?: string;
  max?: string;
}
