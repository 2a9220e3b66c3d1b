import { useNavigation } from '@react-navigation/native';
import { dateOfTripDay, LEG_DIRECTIONS } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import { ChoiceMissed } from '../../terms/choice-missed';
import { Column, Fact, Sheet, Text } from '../../ui';
import { KIND_ICONS } from '../catalog-icons';
import { ChoiceButton, ChoiceGroup } from '../choice-button';
import { LegButton } from '../legs/leg-button';
import { PartySheet } from '../party-sheet';
import {
  ChoiceBadges,
  type ChoiceSheet,
  ChoiceWarnings,
} from './choice-notices';
import { DepartureCalendar } from './departure-calendar';
import { LegChoice } from './leg-choice';
import { PaidOnSpot } from './paid-on-spot';
import { RoomChoices } from './room-choices';

/** Six weeks and their holidays, so that the arrows stay put from month to month. */
const TALLEST_MONTH = 500;

/** The date, party, trains and room that the price below is for, each one tap from being changed. */
export function TripChoice({
  choice,
  days,
}: {
  choice: ProductChoice;
  days: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const text = useCatalogText();
  const [sheet, setSheet] = useState<ChoiceSheet>();
  const { open } = useParams<'Product'>();
  const { departure, party, offer, trip } = choice;
  const product = choice.product.data;
  const plan = trip?.quote.roomPlan;
  const close = (): void => {
    setSheet(undefined);
    if (open) navigation.setParams({ open: undefined } as never);
  };

  return (
    <Column gap="sm">
      <ChoiceWarnings choice={choice} onOpen={setSheet} />
      <ChoiceGroup>
        <ChoiceButton
          icon="calendar-blank-outline"
          label={t('search.product.dates')}
          value={
            departure
              ? format.dateRange(
                  departure.date,
                  dateOfTripDay(departure.date, days),
                )
              : t('search.product.chooseDate')
          }
          onPress={() => setSheet('date')}
        />
        <ChoiceButton
          icon="account-multiple-outline"
          label={t('search.party.title')}
          value={text.party(party)}
          onPress={() => setSheet('party')}
        />
        {LEG_DIRECTIONS.map((direction) => (
          <LegChoice key={direction} choice={choice} direction={direction}>
            {(leg, change) => (
              <LegButton
                leg={leg}
                direction={direction}
                date={leg.date}
                onPress={change}
              />
            )}
          </LegChoice>
        ))}
        {offer && plan && (
          <ChoiceButton
            icon={KIND_ICONS.stay}
            label={t('search.product.room')}
            value={text.read(plan, 'name')}
            detail={`${t(`search.meals.${plan.meals}`)} · ${t('search.party.roomCount', { count: trip.quote.rooms.length })}`}
            onPress={
              offer.roomPlans.length > 1 ? () => setSheet('room') : undefined
            }
          />
        )}
      </ChoiceGroup>
      <ChoiceMissed choice={choice} />
      {product?.type === 'stay_car' && (
        <Fact icon={KIND_ICONS.car} text={t('search.results.carIncluded')} />
      )}
      {offer?.returnDaysLater ? (
        <Fact
          icon="information-outline"
          text={t('search.legs.noHotel', { count: offer.returnDaysLater })}
        />
      ) : null}
      <PaidOnSpot inn={product?.accommodation} />
      {product && departure && trip && (
        <ChoiceBadges
          product={product}
          date={departure.date}
          seatsLeft={departure.seatsLeft}
        />
      )}
      <Sheet
        visible={sheet === 'date' || open === 'calendar'}
        title={t('search.product.chooseDate')}
        onClose={close}
      >
        <Column style={{ minHeight: TALLEST_MONTH }}>
          <DepartureCalendar choice={choice} onChosen={close} />
        </Column>
      </Sheet>
      {sheet === 'party' && (
        <PartySheet
          party={party}
          asksRooms={Boolean(product?.roomPlans.length)}
          infantAgeLimit={
            product?.infantsPerAdult ? product.infantAgeLimit : undefined
          }
          note={product && text.read(product, 'ageBands')}
          onChange={choice.chooseParty}
          onClose={close}
        />
      )}
      {sheet === 'room' && offer && (
        <Sheet visible title={t('search.product.roomPlans')} onClose={close}>
          <Text variant="small" color="secondaryText">
            {t('search.product.choicesHint', { party: text.party(party) })}
          </Text>
          <RoomChoices choice={choice} offer={offer} onChosen={close} />
        </Sheet>
      )}
    </Column>
  );
}
