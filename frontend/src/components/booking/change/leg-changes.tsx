import {
  type DepartureOfferDto,
  LEG_DIRECTIONS,
  type LegDirection,
  type TripDto,
  type TripOptionsDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/use-now';
import {
  type ChangeDraft,
  changedLeg,
} from '../../../utils/booking/change-draft';
import { legLock } from '../../../utils/booking/change-limits';
import { partyOf } from '../../../utils/booking/trip-picks';
import { chosenLeg, hasOtherRides } from '../../../utils/search/timetable';
import { ChoiceGroup } from '../../search/choice-button';
import { LegButton } from '../../search/legs/leg-button';
import { Badge, Row, Section, Text } from '../../ui';
import { BookedLegPicker } from '../booked-leg-picker';
import { LateReturnNote } from '../trip-notes';

interface LegChangesProps {
  trip: TripDto;
  draft: ChangeDraft;
  offer: DepartureOfferDto | undefined;
  isAgent: boolean;
  firstPick: LegDirection | undefined;
  onChoose: (options: TripOptionsDto) => void;
}

export function LegChanges({
  trip,
  draft,
  offer,
  isAgent,
  firstPick,
  onChoose,
}: LegChangesProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [picking, setPicking] = useState(firstPick);
  const mode = (trip.options.outboundLeg ?? trip.options.returnLeg)?.mode;
  if (!mode) return null;

  function row(direction: LegDirection): ReactElement | null {
    const other =
      offer &&
      changedLeg(trip, draft, direction) &&
      chosenLeg(offer, direction, draft.options);
    const leg = other ?? trip.options[`${direction}Leg`];
    if (!leg) return null;
    const lock = isAgent ? undefined : legLock(trip, direction, now);
    const mayPick = offer && !lock && hasOtherRides(offer, direction);
    const isCancelled = !other && trip.cancelledLegs.includes(direction);
    return (
      <LegButton
        key={direction}
        leg={leg}
        direction={direction}
        date={leg.date}
        onPress={mayPick ? () => setPicking(direction) : undefined}
      >
        <Row>
          {other && <Badge tone="success" label={t('booking.change.new')} />}
          {isCancelled && (
            <Badge tone="danger" label={t(`booking.run.badge.${leg.mode}`)} />
          )}
          {lock && (
            <Text variant="small" color="warning">
              {t(`booking.change.locked.${lock}`)}
            </Text>
          )}
        </Row>
      </LegButton>
    );
  }

  return (
    <Section title={t(`booking.options.legs.${mode}`)}>
      <ChoiceGroup>{LEG_DIRECTIONS.map(row)}</ChoiceGroup>
      <LateReturnNote daysLater={draft.options.returnDaysLater ?? 0} />
      {offer && picking && (
        <BookedLegPicker
          booking={trip}
          offer={offer}
          direction={picking}
          party={partyOf(draft.guests)}
          now={isAgent ? undefined : now}
          wanted={draft.options}
          onChoose={onChoose}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Section>
  );
}
