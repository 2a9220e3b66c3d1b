import { type ProductInputDto } from '@travel-booking/contract';
import { type ReactElement, type ReactNode } from 'react';
import { type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, FieldError, TextField, useField } from '../../ui';
import { FieldRow } from '../field-layout';
import { type RecordLabel } from '../record-picker';
import { RowCard } from '../repeating-rows';

export type ProductForm = UseFormReturn<ProductInputDto>;
export type ChoicePath = `legs.${number}` | `roomPlans.${number}`;

export const FREE = { extraPerAdult: 0, extraPerChild: 0 };
export const EDITED = { shouldDirty: true };

export interface ChoiceRowProps {
  form: ProductForm;
  path: ChoicePath;
  /** The other choices of its kind, of which one is included. */
  rivals: ChoicePath[];
  onRemove: () => void;
}

export function ProductChoice({
  form: { control, setValue, clearErrors },
  path,
  rivals,
  onRemove,
  label,
  recordError,
  children,
}: ChoiceRowProps & {
  label: RecordLabel | undefined;
  recordError: string | undefined;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const included = useField({ control, name: `${path}.isDefault` });
  const include = (): void => {
    for (const rival of rivals) {
      setValue(`${rival}.isDefault`, rival === path, EDITED);
      clearErrors(`${rival}.isDefault`);
    }
    setValue(`${path}.extraPerAdult`, 0, EDITED);
    setValue(`${path}.extraPerChild`, 0, EDITED);
  };
  const error = recordError ?? included.error;
  return (
    <RowCard
      title={label?.title ?? t('common.loading')}
      subtitle={label?.subtitle}
      onRemove={onRemove}
    >
      <Checkbox
        label={t('staff.product.included')}
        value={Boolean(included.value)}
        onChange={include}
      />
      {error ? <FieldError message={error} /> : null}
      {(children || !included.value) && (
        <FieldRow narrow>
          {children}
          {!included.value && (
            <TextField
              control={control}
              name={`${path}.extraPerAdult`}
              label={t('staff.product.extraPerAdult')}
              inputMode="numeric"
            />
          )}
          {!included.value && (
            <TextField
              control={control}
              name={`${path}.extraPerChild`}
              label={t('staff.product.extraPerChild')}
              inputMode="numeric"
            />
          )}
        </FieldRow>
      )}
    </RowCard>
  );
}
