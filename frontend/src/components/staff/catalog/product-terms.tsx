import {
  ESCORTS,
  marketOfType,
  needsOwnFeeSchedule,
  TICKET_DELIVERIES,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, Section } from '../../ui';
import { BilingualField, FieldRow, NumberField } from '../field-layout';
import { useLabelled } from '../labelled';
import { RepeatingRows } from '../repeating-rows';
import type { ProductPartProps } from './product-choice';

function CancellationFees({
  form: { control },
}: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(control, 'terms');
  const type = useWatch({ control, name: 'type' });
  return (
    <Section
      title={t('staff.terms.heading')}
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
        {(row) => (
          <FieldRow narrow>
            <NumberField {...field(`cancellationSchedule.${row}.fromDay`)} />
            <NumberField {...field(`cancellationSchedule.${row}.percent`)} />
            <NumberField
              {...field(`cancellationSchedule.${row}.peakPercent`)}
            />
          </FieldRow>
        )}
      </RepeatingRows>
      <BilingualField {...field('cancellationTerms')} multiline />
    </Section>
  );
}

export function ProductTerms({ form }: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(form.control, 'terms');
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      <CancellationFees form={form} />
      <Section title={t('staff.terms.young')} hint={t('staff.terms.youngHint')}>
        <FieldRow narrow>
          <NumberField {...field('infantsPerAdult')} />
          <NumberField {...field('infantAgeLimit')} />
        </FieldRow>
        <BilingualField {...field('ageBands')} multiline />
      </Section>
      <Section title={t('staff.booking.tickets')}>
        <ChipsField
          {...field('ticketDelivery')}
          options={TICKET_DELIVERIES.map((value) => ({
            value,
            label: t(`staff.terms.deliveries.${value}`),
          }))}
        />
        <NumberField {...field('ticketDaysBefore')} />
      </Section>
      <Section
        title={t('staff.terms.statement')}
        hint={t('staff.terms.statementHint')}
      >
        <BilingualField {...field('priceIncludes')} multiline />
        <BilingualField {...field('priceExcludes')} multiline />
        <NumberField {...field('minimumParty')} />
        {type !== 'escorted_tour' && (
          <ChipsField
            {...field('escort')}
            options={ESCORTS.map((value) => ({
              value,
              label: t(`staff.terms.escorts.${value}`),
            }))}
          />
        )}
      </Section>
    </>
  );
}
