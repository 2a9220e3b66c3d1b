import { type ProductInputDto, readYen } from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { Badge, Checkbox, FieldError, Row, Text, useField } from '../../ui';
import { FieldRow, NumberField } from '../field-layout';
import { FoldingCard } from '../folding-card';
import { type FieldsProps, useLabelled } from '../labelled';
import { type RecordLabel, RecordText } from '../record-text';
import { RemoveButton } from '../remove-button';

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
  isJustAdded: boolean;
  onRemove: () => void;
}

function ChoicePrice({
  form: { control },
  path,
}: Pick<ChoiceRowProps, 'form' | 'path'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choice = useWatch({ control, name: path });
  const extra = (typed: number): string => {
    const yen = readYen(String(typed));
    return typeof yen === 'number' ? format.yenDifference(yen) : '?';
  };
  return choice.isDefault ? (
    <Row>
      <Badge tone="success" icon="check" label={t('staff.product.inPrice')} />
    </Row>
  ) : (
    <Text variant="small">
      {t('staff.departure.prices', {
        adult: extra(choice.extraPerAdult),
        child: extra(choice.extraPerChild),
      })}
    </Text>
  );
}

/** A train, a flight or a room plan that the product offers, and what it costs. */
export function ProductChoice({
  form,
  path,
  rivals,
  isJustAdded,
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
  const { control, setValue, clearErrors } = form;
  const field = useLabelled(control, 'product');
  const included = useField({ control, name: `${path}.isDefault` });
  const include = (): void => {
    for (const rival of rivals) {
      setValue(`${rival}.isDefault`, rival === path, EDITED);
      clearErrors(`${rival}.isDefault`);
    }
    for (const extra of ['extraPerAdult', 'extraPerChild'] as const) {
      setValue(`${path}.${extra}`, 0, EDITED);
      clearErrors(`${path}.${extra}`);
    }
  };
  const error = recordError ?? included.error;
  const title = label?.title ?? t('common.loading');
  return (
    <FoldingCard
      name={title}
      startsOpen={isJustAdded}
      hasProblem={Boolean(get(useFormState({ control }).errors, path))}
      summary={
        <>
          <RecordText title={title} subtitle={label?.subtitle} />
          <ChoicePrice form={form} path={path} />
        </>
      }
    >
      <Checkbox
        label={t('staff.product.included')}
        value={Boolean(included.value)}
        onChange={include}
      />
      {error ? <FieldError message={error} /> : null}
      {!included.value && (
        <FieldRow narrow>
          <NumberField {...field(`${path}.extraPerAdult`)} />
          <NumberField {...field(`${path}.extraPerChild`)} />
        </FieldRow>
      )}
      {children}
      <RemoveButton
        compact
        label={t('staff.product.removeChoice')}
        onPress={onRemove}
      />
    </FoldingCard>
  );
}
