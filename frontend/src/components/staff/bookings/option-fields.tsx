import {
  type DepartureOfferDto,
  extraTotal,
  LEG_DIRECTIONS,
  type LegDirection,
  planHasRoom,
  type RoomChoiceDto,
  roomsFor,
  SEAT_PREFERENCES,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useFormat } from '../../../hooks/use-format';
import { problemText } from '../../../services/error-text';
import { serverNow } from '../../../services/server-clock';
import { chosenLeg, hasLeft } from '../../../utils/search/timetable';
import { LegButton } from '../../search/legs/leg-button';
import { LegPicker } from '../../search/legs/leg-picker';
import {
  Banner,
  ChipsField,
  FieldError,
  Section,
  SelectField,
  TextField,
} from '../../ui';
import { TimeField } from '../field-layout';
import type { OrderProps } from './party-fields';

interface OfferProps extends OrderProps {
  offer: DepartureOfferDto;
}

function LegField({
  form: { control, setValue },
  order: { party, problems, quote },
  offer,
  direction,
}: OfferProps & { direction: LegDirection }): ReactElement | null {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const options = useWatch({ control, name: 'options' }) ?? {};
  const leg = chosenLeg(offer, direction, options);
  if (!leg) return null;
  const field = `${direction}LegId` as const;
  const problem = quote?.short.includes(field)
    ? 'sold_out'
    : problems[`options.${field}`];
  return (
    <>
      <LegButton
        leg={leg}
        direction={direction}
        date={leg.date}
        onPress={() => setPicking(true)}
      />
      {problem && <FieldError message={problemText(problem)} />}
      {/* Not refused, since a sale may be recorded after the train has gone. */}
      {hasLeft(leg, new Date(serverNow())) && (
        <Banner tone="warning" message={t('booking.errors.leg_departed')} />
      )}
      {picking && (
        <LegPicker
          departureId={offer.departure.id}
          direction={direction}
          party={party}
          options={options}
          onClose={() => setPicking(false)}
          onChoose={(chosen) => {
            setPicking(false);
            setValue(
              'options',
              { ...options, ...chosen },
              { shouldDirty: true },
            );
          }}
        />
      )}
    </>
  );
}

export function OptionFields(props: OfferProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useCatalogLabels();
  const {
    form: { control },
    order: { party },
    offer,
  } = props;
  const roomCount = useWatch({ control, name: 'options.roomCount' });

  const labelOf = (plan: RoomChoiceDto): string => {
    const { title, subtitle } = labels.roomPlan(plan);
    const price = plan.isDefault
      ? t('search.product.included')
      : format.yenDifference(extraTotal(plan, party));
    const isLeft = planHasRoom(
      plan,
      roomsFor(party, plan.sleeps, roomCount).length,
    );
    return `${title}\n${subtitle} · ${isLeft ? price : t('staff.newBooking.soldOut')}`;
  };

  return (
    <Section title={t('booking.steps.options')}>
      {LEG_DIRECTIONS.map((direction) => (
        <LegField key={direction} {...props} direction={direction} />
      ))}
      {offer.roomPlans.length > 0 && (
        <SelectField
          control={control}
          name="options.roomPlanId"
          label={t('staff.roomPlan.heading')}
          options={offer.roomPlans.map((plan) => ({
            value: plan.isDefault ? '' : plan.id,
            label: labelOf(plan),
          }))}
        />
      )}
      {offer.outboundLegs.length > 0 && (
        <ChipsField
          control={control}
          name="options.seatPreference"
          label={t('booking.options.seatPreference')}
          options={SEAT_PREFERENCES.map((value) => ({
            value,
            label: t(`booking.seats.${value}`),
          }))}
        />
      )}
      {offer.roomPlans.length > 0 && (
        <TimeField
          control={control}
          name="options.arrivalTime"
          label={t('staff.booking.arrivalTime')}
        />
      )}
      <TextField
        multiline
        control={control}
        name="options.request"
        label={t('booking.options.wishes')}
      />
    </Section>
  );
}
