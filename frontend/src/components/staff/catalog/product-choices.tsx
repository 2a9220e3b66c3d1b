import {
  checkOutDay,
  type LegDirection,
  type LegMode,
  type ProductInputDto,
  readNumber,
} from '@travel-booking/contract';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/use-catalog-labels';
import {
  rememberRecord,
  useStaffRecord,
} from '../../../hooks/use-staff-records';
import {
  staffLegs,
  staffRoomPlans,
} from '../../../services/staff-catalog-service';
import {
  Button,
  Checkbox,
  Column,
  FieldError,
  Section,
  Text,
  TextField,
  useField,
} from '../../ui';
import { FieldRow } from '../field-layout';
import { type RecordLabel, RecordSheet } from '../record-picker';
import { ListError, RowCard } from '../repeating-rows';

type ProductForm = UseFormReturn<ProductInputDto>;
type ChoicePath = `legs.${number}` | `roomPlans.${number}`;

const FREE = { extraPerAdult: 0, extraPerChild: 0 };
const EDITED = { shouldDirty: true };

interface ChoiceRowProps {
  form: ProductForm;
  path: ChoicePath;
  /** The other choices of its kind, of which one is included. */
  rivals: ChoicePath[];
  onRemove: () => void;
}

function ChoiceCard({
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

function LegRow({
  index,
  ...row
}: Omit<ChoiceRowProps, 'path'> & { index: number }): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { control } = row.form;
  const { value, error } = useField({ control, name: `legs.${index}.legId` });
  const leg = useStaffRecord(staffLegs, value as string).data;
  return (
    <ChoiceCard
      {...row}
      path={`legs.${index}`}
      label={leg && labels.leg(leg)}
      recordError={error}
    >
      <TextField
        control={control}
        name={`legs.${index}.day`}
        label={t('staff.product.day')}
        inputMode="numeric"
      />
    </ChoiceCard>
  );
}

/** The day on which the stay ends. When it moves, the legs that returned on it move too. */
function useReturnDay({ control, getValues, setValue }: ProductForm): number {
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
}: {
  form: ProductForm;
  mode: LegMode;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'legs',
  });
  const [adding, setAdding] = useState<LegDirection | null>(null);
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
          emptyHint={t('staff.product.makeFirst', {
            menu: t('staff.menu.StaffLegs.title'),
          })}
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
    <ChoiceCard
      {...row}
      path={`roomPlans.${index}`}
      label={plan && labels.roomPlan(plan)}
      recordError={error}
    />
  );
}

export function ProductRoomPlans({
  form,
}: {
  form: ProductForm;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { control } = form;
  const accommodationId = useWatch({ control, name: 'accommodationId' });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'roomPlans',
  });
  const [adding, setAdding] = useState(false);
  const rivals = fields.map((_plan, index) => `roomPlans.${index}` as const);
  return (
    <Column>
      {fields.map((plan, index) => (
        <RoomPlanRow
          key={plan.id}
          form={form}
          index={index}
          rivals={rivals}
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
          emptyHint={t('staff.product.makeFirst', {
            menu: t('staff.menu.StaffAccommodations.title'),
          })}
          onClose={() => setAdding(false)}
          onPick={(plan) => {
            rememberRecord(staffRoomPlans, plan);
            append(
              { ...FREE, roomPlanId: plan.id, isDefault: fields.length === 0 },
              { shouldFocus: false },
            );
          }}
        />
      )}
    </Column>
  );
}
