import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import {
  rememberRecord,
  useStaffRecord,
} from '../../../hooks/staff/use-staff-records';
import { staffRoomPlans } from '../../../services/staff/staff-catalog-service';
import { Button, Column, FieldFrame, TextField, useField } from '../../ui';
import { FieldRow, NumberField } from '../field-layout';
import { useLabelled } from '../labelled';
import { RecordSheet } from '../record-picker';
import { ListError, RepeatingRows } from '../repeating-rows';
import {
  type ChoiceRowProps,
  FREE,
  ProductChoice,
  type ProductPartProps,
  useMakeFirst,
} from './product-choice';

function AmountsByGuests({
  form: { control, getValues },
  index,
}: ProductPartProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(control, 'guests');
  const name = `roomPlans.${index}.amountsByGuests` as const;
  const firstUnlisted = (): number => {
    const listed = getValues(name).map(({ guests }) => Number(guests));
    let guests = 1;
    while (listed.includes(guests)) guests++;
    return guests;
  };
  // A phone's number pad has no minus sign, so the amounts take the full keyboard.
  return (
    <FieldFrame label={t('staff.guests.heading')} hint={t('staff.guests.hint')}>
      <RepeatingRows
        control={control}
        name={name}
        rowTitle={(position) => t('staff.guests.row', { position })}
        addLabel={t('staff.guests.add')}
        newRow={() => ({ guests: firstUnlisted(), perAdult: 0, perChild: 0 })}
      >
        {(row) => (
          <FieldRow narrow>
            <NumberField {...field(`${name}.${row}.guests`)} />
            <TextField {...field(`${name}.${row}.perAdult`)} />
            <TextField {...field(`${name}.${row}.perChild`)} />
          </FieldRow>
        )}
      </RepeatingRows>
    </FieldFrame>
  );
}

function RoomPlanRow({
  index,
  ...row
}: Omit<ChoiceRowProps, 'path'> & { index: number }): ReactElement {
  const labels = useCatalogLabels();
  const { value, error } = useField({
    control: row.form.control,
    name: `roomPlans.${index}.roomPlanId`,
  });
  const plan = useStaffRecord(staffRoomPlans, value as string).data;
  return (
    <ProductChoice
      {...row}
      path={`roomPlans.${index}`}
      label={plan && labels.roomPlan(plan)}
      recordError={error}
    >
      <AmountsByGuests form={row.form} index={index} />
    </ProductChoice>
  );
}

export function ProductRoomPlans({ form }: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { control } = form;
  const accommodationId = useWatch({ control, name: 'accommodationId' });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'roomPlans',
  });
  const [adding, setAdding] = useState(false);
  const makeFirst = useMakeFirst();
  const [addedId, setAddedId] = useState<string>();
  const rivals = fields.map((_plan, index) => `roomPlans.${index}` as const);
  return (
    <Column gap="sm">
      {fields.map((plan, index) => (
        <RoomPlanRow
          key={plan.id}
          form={form}
          index={index}
          rivals={rivals}
          isJustAdded={plan.roomPlanId === addedId}
          onRemove={() => remove(index)}
        />
      ))}
      <ListError control={control} name="roomPlans" />
      {accommodationId && (
        <Button
          variant="outline"
          icon="plus"
          label={t('staff.product.addRoomPlan')}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && accommodationId && (
        <RecordSheet
          title={t('staff.product.addRoomPlan')}
          source={staffRoomPlans}
          params={{ accommodationId }}
          describe={labels.roomPlan}
          emptyHint={makeFirst('accommodation')}
          taken={fields.map((plan) => plan.roomPlanId)}
          onClose={() => setAdding(false)}
          onPick={(plan) => {
            rememberRecord(staffRoomPlans, plan);
            setAddedId(plan.id);
            append(
              {
                ...FREE,
                roomPlanId: plan.id,
                amountsByGuests: [],
                isDefault: fields.length === 0,
              },
              { shouldFocus: false },
            );
          }}
        />
      )}
    </Column>
  );
}
