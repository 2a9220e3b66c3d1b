import { type ProductInputDto } from '@travel-booking/contract';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, FieldError, useField } from '../../ui';
import { FieldRow, NumberField } from '../field-layout';
import { type FieldsProps, useLabelled } from '../labelled';
import type { RecordLabel } from '../record-text';
import { RowCard } from '../repeating-rows';

export type ProductPartProps = FieldsProps<ProductInputDto>;
type ChoicePath = `legs.${number}` | `roomPlans.${number}`;

export const FREE = { extraPerAdult: 0, extraPerChild: 0 };
export const EDITED = { shouldDirty: true };

/** Says where to make a part of a product when there is none to choose. */
export function useMakeFirst(): (
  kind: 'accommodation' | 'area' | 'destination' | 'leg',
) => string {
  const { t } = useTranslation();
  return (kind) =>
    t('staff.product.makeFirst', { menu: t(`staff.${kind}.list`) });
}

export interface ChoiceRowProps extends ProductPartProps {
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
  const field = useLabelled(control, 'product');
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
            <NumberField {...field(`${path}.extraPerAdult`)} />
          )}
          {!included.value && (
            <NumberField {...field(`${path}.extraPerChild`)} />
          )}
        </FieldRow>
      )}
    </RowCard>
  );
}
