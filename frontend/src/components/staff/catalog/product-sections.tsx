import {
  MARKETS,
  OUTLINE_KINDS,
  PRODUCT_TYPES_BY_MARKET,
  usesDepartureArea,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import {
  staffAccommodations,
  staffAreas,
  staffDestinations,
} from '../../../services/staff/staff-catalog-service';
import { Column, Section, SelectField, SwitchField, TextField } from '../../ui';
import {
  BilingualField,
  FieldRow,
  NumberField,
  TimeField,
} from '../field-layout';
import { CODE_INPUT, useLabelled } from '../labelled';
import { RecordField } from '../record-picker';
import { RepeatingRows } from '../repeating-rows';
import { GalleryField } from './catalog-fields';
import { type ProductPartProps, useMakeFirst } from './product-choice';
import { ProductRoomPlans } from './product-room-plans';

export function ProductBasics({
  form: { control },
}: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const field = useLabelled(control, 'product');
  const makeFirst = useMakeFirst();
  const [type, departureAreaId] = useWatch({
    control,
    name: ['type', 'departureAreaId'],
  });
  const types = MARKETS.flatMap((market) =>
    PRODUCT_TYPES_BY_MARKET[market].map((value) => ({
      value,
      label: `${t(`common.markets.${market}`)} · ${t(`common.productTypes.${value}`)}`,
    })),
  );
  return (
    <>
      <Column>
        <FieldRow>
          <SelectField {...field('type')} options={types} />
          <TextField {...field('code')} {...CODE_INPUT} />
        </FieldRow>
        <BilingualField {...field('title')} long />
        <BilingualField {...field('description')} multiline />
        <FieldRow>
          <RecordField
            {...field('destinationId')}
            source={staffDestinations}
            describe={labels.destination}
            emptyHint={makeFirst('destination')}
          />
          {(usesDepartureArea(type) || departureAreaId) && (
            <RecordField
              {...field('departureAreaId')}
              clearable
              source={staffAreas}
              describe={labels.named}
              emptyHint={makeFirst('area')}
            />
          )}
        </FieldRow>
        <FieldRow narrow>
          <NumberField {...field('nights')} />
          <NumberField {...field('checkInDay')} />
        </FieldRow>
      </Column>
      <Section title={t('staff.product.sale')}>
        <SwitchField {...field('published')} />
        <SwitchField {...field('companionEligible')} />
      </Section>
    </>
  );
}

export function ProductStay({ form }: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(form.control, 'product');
  return (
    <Section title={t('staff.product.stay')} hint={t('staff.product.stayHint')}>
      <RecordField
        {...field('accommodationId')}
        clearable
        source={staffAccommodations}
        describe={useCatalogLabels().accommodation}
        emptyHint={useMakeFirst()('accommodation')}
      />
      <ProductRoomPlans form={form} />
    </Section>
  );
}

export function ProductOutline({
  form: { control, getValues },
}: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(control, 'outline');
  const kinds = OUTLINE_KINDS.map((value) => ({
    value,
    label: t(`staff.outline.kinds.${value}`),
  }));
  return (
    <Section title={t('staff.outline.heading')} hint={t('staff.outline.hint')}>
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
              <NumberField {...field(`outline.${index}.day`)} />
              <SelectField
                {...field(`outline.${index}.kind`)}
                options={kinds}
              />
              <TimeField {...field(`outline.${index}.time`)} />
              <TimeField {...field(`outline.${index}.endTime`)} />
            </FieldRow>
            <BilingualField {...field(`outline.${index}.title`)} />
            <BilingualField {...field(`outline.${index}.detail`)} multiline />
          </>
        )}
      </RepeatingRows>
    </Section>
  );
}

export function ProductPictures({ form }: ProductPartProps): ReactElement {
  return <GalleryField control={form.control} name="pictureIds" />;
}
