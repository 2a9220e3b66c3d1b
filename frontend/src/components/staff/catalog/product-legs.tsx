import {
  checkOutDay,
  type LegDirection,
  type LegMode,
  readNumber,
} from '@travel-booking/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/use-catalog-labels';
import {
  rememberRecord,
  useStaffRecord,
} from '../../../hooks/use-staff-records';
import { staffLegs } from '../../../services/staff-catalog-service';
import { Button, Column, Section, Text, useField } from '../../ui';
import { NumberField } from '../field-layout';
import { useLabelled } from '../labelled';
import { RecordSheet } from '../record-picker';
import { ListError } from '../repeating-rows';
import {
  type ChoiceRowProps,
  EDITED,
  FREE,
  ProductChoice,
  type ProductPartProps,
  useMakeFirst,
} from './product-choice';

function LegRow({
  index,
  ...row
}: Omit<ChoiceRowProps, 'path'> & { index: number }): ReactElement {
  const labels = useCatalogLabels();
  const { control } = row.form;
  const { value, error } = useField({ control, name: `legs.${index}.legId` });
  const leg = useStaffRecord(staffLegs, value as string).data;
  return (
    <ProductChoice
      {...row}
      path={`legs.${index}`}
      label={leg && labels.leg(leg)}
      recordError={error}
    >
      <NumberField {...useLabelled(control, 'product')(`legs.${index}.day`)} />
    </ProductChoice>
  );
}

/** The day on which the stay ends. When it moves, the legs that returned on it move too. */
function useReturnDay({
  control,
  getValues,
  setValue,
}: ProductPartProps['form']): number {
  const [nights, checkInDay] = useWatch({
    control,
    name: ['nights', 'checkInDay'],
  }).map((typed) => Number(readNumber(String(typed) || '?')));
  const day = checkOutDay({ nights, checkInDay });
  const before = useRef(day);
  useEffect(() => {
    if (!Number.isInteger(day) || day === before.current) return;
    getValues('legs').forEach((leg, index) => {
      if (leg.direction === 'return' && Number(leg.day) === before.current)
        setValue(`legs.${index}.day`, day, EDITED);
    });
    before.current = day;
  }, [day, getValues, setValue]);
  return Number.isInteger(day) ? day : 1;
}

export function ProductLegs({
  form,
  mode,
}: ProductPartProps & { mode: LegMode }): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'legs',
  });
  const [adding, setAdding] = useState<LegDirection | null>(null);
  const makeFirst = useMakeFirst();
  const returnDay = useReturnDay(form);
  const indexesOf = (direction: LegDirection): number[] =>
    fields.flatMap((leg, index) => (leg.direction === direction ? index : []));

  const legsOneWay = (direction: LegDirection): ReactElement => (
    <Column>
      <Text bold>{t(`staff.product.${direction}`)}</Text>
      {indexesOf(direction).map((index, _position, indexes) => (
        <LegRow
          key={fields[index].id}
          form={form}
          index={index}
          rivals={indexes.map((other) => `legs.${other}` as const)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t(`staff.product.addLeg.${mode}.${direction}`)}
        onPress={() => setAdding(direction)}
      />
    </Column>
  );

  return (
    <Section
      title={t(`staff.product.legs.${mode}`)}
      hint={t('staff.product.choicesHint')}
    >
      {legsOneWay('outbound')}
      {legsOneWay('return')}
      <ListError control={form.control} name="legs" />
      {adding && (
        <RecordSheet
          title={t(`staff.product.addLeg.${mode}.${adding}`)}
          source={staffLegs}
          params={{ mode }}
          describe={labels.leg}
          emptyHint={makeFirst('leg')}
          taken={indexesOf(adding).map((index) => fields[index].legId)}
          onClose={() => setAdding(null)}
          onPick={(leg) => {
            rememberRecord(staffLegs, leg);
            const day = adding === 'return' ? returnDay : 1;
            append(
              {
                ...FREE,
                legId: leg.id,
                direction: adding,
                day,
                isDefault: indexesOf(adding).length === 0,
              },
              { shouldFocus: false },
            );
          }}
        />
      )}
    </Section>
  );
}
