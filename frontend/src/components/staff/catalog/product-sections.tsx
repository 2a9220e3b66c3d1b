import {
  type Market,
  marketOfType,
  MARKETS,
  needsOwnFeeSchedule,
  OUTLINE_KINDS,
  PRODUCT_TYPES_BY_MARKET,
  type ProductInputDto,
  usesDepartureArea,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/use-catalog-labels';
import {
  staffAccommodations,
  staffAreas,
  staffDestinations,
} from '../../../services/staff-catalog-service';
import { Section, SelectField, SwitchField, TextField } from '../../ui';
import { BilingualField, FieldRow } from '../field-layout';
import { RecordField } from '../record-picker';
import { RepeatingRows } from '../repeating-rows';
import { GalleryField, TimeField } from './catalog-fields';
import { ProductRoomPlans } from './product-room-plans';

interface SectionProps {
  form: UseFormReturn<ProductInputDto>;
}

export function ProductBasics({
  form: { control },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const [type, departureAreaId] = useWatch({
    control,
    name: ['type', 'departureAreaId'],
  });
  const typesOf = (market: Market): { value: string; label: string }[] =>
    PRODUCT_TYPES_BY_MARKET[market].map((value) => ({
      value,
      label: `${t(`common.markets.${market}`)} · ${t(`common.productTypes.${value}`)}`,
    }));
  return (
    <Section title={t('staff.product.basics')}>
      <SelectField
        control={control}
        name="type"
        label={t('staff.product.type')}
        options={MARKETS.flatMap(typesOf)}
      />
      <BilingualField
        control={control}
        name="title"
        label={t('staff.product.name')}
      />
      <BilingualField
        control={control}
        name="description"
        label={t('staff.field.description')}
        multiline
      />
      <FieldRow>
        <RecordField
          control={control}
          name="destinationId"
          label={t('staff.destination.title')}
          source={staffDestinations}
          describe={labels.destination}
          emptyHint={t('staff.product.makeFirst', {
            menu: t('staff.menu.StaffDestinations.title'),
          })}
        />
        {(usesDepartureArea(type) || departureAreaId) && (
          <RecordField
            clearable
            control={control}
            name="departureAreaId"
            label={t('staff.area.title')}
            source={staffAreas}
            describe={labels.named}
            emptyHint={t('staff.product.makeFirst', {
              menu: t('staff.menu.StaffAreas.title'),
            })}
          />
        )}
      </FieldRow>
      <FieldRow narrow>
        <TextField
          control={control}
          name="nights"
          label={t('staff.product.nights')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="checkInDay"
          label={t('staff.product.checkInDay')}
          hint={t('staff.product.checkInDayHint')}
          inputMode="numeric"
        />
      </FieldRow>
    </Section>
  );
}

export function ProductStay({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { control } = form;
  return (
    <Section title={t('staff.product.stay')} hint={t('staff.product.stayHint')}>
      <RecordField
        clearable
        control={control}
        name="accommodationId"
        label={t('staff.accommodation.title')}
        source={staffAccommodations}
        describe={labels.accommodation}
        emptyHint={t('staff.product.makeFirst', {
          menu: t('staff.menu.StaffAccommodations.title'),
        })}
      />
      <ProductRoomPlans form={form} />
    </Section>
  );
}

export function ProductOutline({
  form: { control, getValues },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const kinds = OUTLINE_KINDS.map((value) => ({
    value,
    label: t(`staff.outline.kinds.${value}`),
  }));
  return (
    <Section title={t('staff.outline.title')} hint={t('staff.outline.hint')}>
      <RepeatingRows
        control={control}
        name="outline"
        rowTitle={(position) => t('staff.outline.step', { position })}
        addLabel={t('staff.outline.add')}
        newRow={() => ({
          day: getValues('outline').at(-1)?.day ?? 1,
          time: '',
          endTime: null,
          kind: 'activity' as const,
          title: '',
          titleJa: null,
          detail: '',
          detailJa: null,
        })}
      >
        {(index) => (
          <>
            <FieldRow narrow>
              <TextField
                control={control}
                name={`outline.${index}.day`}
                label={t('staff.product.day')}
                inputMode="numeric"
              />
              <SelectField
                control={control}
                name={`outline.${index}.kind`}
                label={t('staff.outline.kind')}
                options={kinds}
              />
              <TimeField
                control={control}
                name={`outline.${index}.time`}
                label={t('staff.outline.time')}
              />
              <TimeField
                control={control}
                name={`outline.${index}.endTime`}
                label={t('staff.outline.endTime')}
              />
            </FieldRow>
            <BilingualField
              control={control}
              name={`outline.${index}.title`}
              label={t('staff.outline.heading')}
            />
            <BilingualField
              control={control}
              name={`outline.${index}.detail`}
              label={t('staff.outline.detail')}
              multiline
            />
          </>
        )}
      </RepeatingRows>
    </Section>
  );
}

export function ProductTerms({
  form: { control },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  return (
    <Section
      title={t('staff.terms.title')}
      hint={
        needsOwnFeeSchedule(type)
          ? t('staff.terms.ownHint')
          : t(`staff.terms.standardHint.${marketOfType(type)}`)
      }
    >
      <RepeatingRows
        control={control}
        name="cancellationSchedule"
        rowTitle={(position) => t('staff.terms.fee', { position })}
        addLabel={t('staff.terms.add')}
        newRow={() => ({ peakPercent: null })}
      >
        {(index) => (
          <FieldRow narrow>
            <TextField
              control={control}
              name={`cancellationSchedule.${index}.fromDay`}
              label={t('staff.terms.fromDay')}
              hint={t('staff.terms.fromDayHint')}
              inputMode="numeric"
            />
            <TextField
              control={control}
              name={`cancellationSchedule.${index}.percent`}
              label={t('staff.terms.percent')}
              inputMode="numeric"
            />
            <TextField
              control={control}
              name={`cancellationSchedule.${index}.peakPercent`}
              label={t('staff.terms.peakPercent')}
              hint={t('staff.terms.peakPercentHint')}
              inputMode="numeric"
            />
          </FieldRow>
        )}
      </RepeatingRows>
      <BilingualField
        control={control}
        name="cancellationTerms"
        label={t('staff.terms.text')}
        multiline
      />
      <BilingualField
        control={control}
        name="ageBands"
        label={t('staff.terms.ageBands')}
        multiline
      />
    </Section>
  );
}

export function ProductPictures({
  form: { control },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.product.pictures')}>
      <GalleryField control={control} name="pictureIds" />
    </Section>
  );
}

export function ProductSale({ form: { control } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.product.sale')}>
      <SwitchField
        control={control}
        name="companionEligible"
        label={t('staff.product.companion')}
        hint={t('staff.product.companionHint')}
      />
      <SwitchField
        control={control}
        name="published"
        label={t('staff.product.published')}
        hint={t('staff.product.publishedHint')}
      />
    </Section>
  );
}
