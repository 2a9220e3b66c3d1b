import {
  OUTLINE_KINDS,
  takesTickets,
  type ItineraryInputDto,
  type ItineraryItemInputDto,
  type TripDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { staffAccommodations } from '../../services/staff/staff-catalog-service';
import {
  BilingualField,
  CODE_INPUT,
  FieldRow,
  PLAIN_INPUT,
  RecordField,
  TimeField,
} from '../staff';
import {
  ChipsField,
  Column,
  DateField,
  SwitchField,
  TextField,
  type Bound,
} from '../ui';
import { KIND_ICONS } from '../search/catalog-icons';

interface ItemFieldsProps {
  form: UseFormReturn<ItineraryInputDto>;
  index: number;
  trip: TripDto;
}

type ItemField = Exclude<
  keyof ItineraryItemInputDto,
  'id' | 'longOnPurpose' | `${string}Ja`
>;

/** The fields of one itinerary item, which follow its kind. */
export function ItemFields({
  form: { control },
  index,
  trip,
}: ItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const kind = useWatch({ control, name: `items.${index}.kind` });
  const isLong = useWatch({ control, name: `items.${index}.longOnPurpose` });
  const isQuestioned = useFormState({ control }).errors.items?.[
    index
  ]?.endTime?.message?.startsWith('strange_length');
  const field = (
    name: ItemField,
  ): Bound<ItineraryInputDto> & { label: string } => ({
    control,
    name: `items.${index}.${name}`,
    label: t(`ticketing.item.${name}`),
  });
  const isFlight = kind === 'flight';
  const zone = {
    ...PLAIN_INPUT,
    placeholder: trip.timeZone,
    hint: isFlight ? t('ticketing.item.zoneHint') : undefined,
  };
  const isOverseas = trip.product.market === 'overseas';

  return (
    <Column>
      <ChipsField
        {...field('kind')}
        options={OUTLINE_KINDS.map((value) => ({
          value,
          label: t(`staff.outline.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      <BilingualField {...field('title')} />
      <FieldRow narrow>
        <DateField {...field('startDate')} />
        <TimeField {...field('startTime')} />
        {isOverseas && <TextField {...field('startZone')} {...zone} />}
      </FieldRow>
      <FieldRow narrow>
        <DateField {...field('endDate')} />
        <TimeField {...field('endTime')} />
        {isOverseas && (
          <TextField
            {...field('endZone')}
            {...zone}
            placeholder={t('runs.editor.sameZone')}
          />
        )}
      </FieldRow>
      {(isQuestioned || isLong) && (
        <SwitchField
          control={control}
          name={`items.${index}.longOnPurpose`}
          label={t('runs.editor.longOnPurpose')}
        />
      )}
      {takesTickets({ kind }) && (
        <>
          <BilingualField {...field('serviceNumber')} />
          <BilingualField {...field('fromName')} />
          <BilingualField {...field('toName')} />
        </>
      )}
      {isFlight && (
        <>
          <FieldRow narrow>
            <TextField {...field('airportIata')} {...CODE_INPUT} />
            <TextField {...field('arrivalIata')} {...CODE_INPUT} />
            <TextField {...field('carrierCode')} {...CODE_INPUT} />
            <TextField {...field('terminal')} />
          </FieldRow>
          <TextField
            {...field('checkInUrl')}
            {...PLAIN_INPUT}
            inputMode="url"
          />
        </>
      )}
      {kind === 'stay' && (
        <RecordField
          {...field('accommodationId')}
          clearable
          source={staffAccommodations}
          describe={labels.accommodation}
        />
      )}
      <BilingualField {...field('detail')} multiline />
    </Column>
  );
}
