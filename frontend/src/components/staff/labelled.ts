import type {
  Control,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { staff } from '../../locales/en/staff';
import type { Bound } from '../ui';

type Words = typeof staff;
type FieldName<Group extends keyof Words> = string &
  (keyof Words[Group] | keyof Words['field']);

export type Labelled<Values extends FieldValues> = Bound<Values> & {
  label: string;
  hint?: string;
};

export interface FieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
}

export const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
export const PLAIN_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Binds a form's fields to their words: `phone` and `phoneHint`, in `staff.<group>` or else `staff.field`. */
export function useLabelled<
  Values extends FieldValues,
  Group extends keyof Words,
>(
  control: Control<Values>,
  group: Group,
): (
  name: FieldPath<Values> &
    (FieldName<Group> | `${string}.${FieldName<Group>}`),
) => Labelled<Values> {
  const { t } = useTranslation();
  const words = (key: string): string =>
    t([`staff.${group}.${key}`, `staff.field.${key}`], { defaultValue: '' });
  return (name) => {
    const key = name.slice(name.lastIndexOf('.') + 1);
    return { control, name, label: words(key), hint: words(`${key}Hint`) };
  };
}
