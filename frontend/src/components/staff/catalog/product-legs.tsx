import {
  checkOutDay,
  type LegDirection,
  type LegMode,
  readNumber,
} from '@travel-booking/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import {
  rememberRecord,
  useStaffRecord,
} from '../../../hooks/staff/use-staff-records';
import { staffLegs } from '../../../services/staff/staff-catalog-service';
import { Button, Column, Section, Text, useField } from '../../ui';
import { NumberField } from '../field-layout';
import { useLabelled } from '../labelled';
import { ListError } from '../repeating-rows';
import { AddLegSheet } from './add-leg-sheet';
import {
  type ChoiceRowProps,
  EDITED,
  FREE,
  ProductChoice,
  type ProductPartProps,
} from './product-choice';

/** Each row asks for its train, and a product may offer sixty each way. */
const ROWS_AT_FIRST = 8;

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
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'legs',
  });
  const [adding, setAdding] = useState<LegDirection | null>(null);
  const [addedId, setAddedId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const { errors } = useFormState({ control: form.control, name: 'legs' });
  if (errors.legs && !showsAll) setShowsAll(true);
  const field = useLabelled(form.control, 'product');
  const returnDay = useReturnDay(form);
  const indexesOf = (direction: LegDirection): number[] =>
    fields.flatMap((leg, index) => (leg.direction === direction ? index : []));

  const legsOneWay = (direction: LegDirection): ReactElement => (
    <Column gap="sm">
      <Text bold role="heading" aria-level={3}>
        {t(`staff.product.${direction}`)}
      </Text>
      {indexesOf(direction).map(
        (index, position, indexes) =>
          (showsAll ||
            position < ROWS_AT_FIRST ||
            fields[index].isDefault ||
            fields[index].legId === addedId) && (
            <LegRow
              key={fields[index].id}
              form={form}
              index={index}
              rivals={indexes.map((other) => `legs.${other}` as const)}
              isJustAdded={fields[index].legId === addedId}
              onRemove={() => remove(index)}
            />
          ),
      )}
      {!showsAll && indexesOf(direction).length > ROWS_AT_FIRST && (
        <Button
          variant="link"
          label={t('staff.product.showAllLegs', {
            total: indexesOf(direction).length,
          })}
          onPress={() => setShowsAll(true)}
        />
      )}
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
      <NumberField {...field('returnWithinDays')} />
      {adding && (
        <AddLegSheet
          mode={mode}
          direction={adding}
          offered={fields}
          onClose={() => setAdding(null)}
          onPick={(leg) => {
            rememberRecord(staffLegs, leg);
            setAddedId(leg.id);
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
