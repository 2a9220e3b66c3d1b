import {
  passFlightNumber,
  takesTickets,
  type TripDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import {
  findSlot,
  type LooseCode,
  type Slot,
} from '../../utils/ticketing/ticket-drafts';
import { FieldRow, RecordText } from '../staff';
import { Button, Card, Column, Row, Select } from '../ui';
import { BarcodeThumbnail } from './barcode-thumbnail';
import { serviceAndTime } from './leg-text';

interface LooseCodeCardProps {
  code: LooseCode;
  trip: TripDto;
  slots: Slot[];
  onPlace: (slot: Slot) => void;
  onDrop: () => void;
}

/** A code that fits no traveller or leg by itself. */
export function LooseCodeCard({
  code,
  trip,
  slots,
  onPlace,
  onDrop,
}: LooseCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [travellerId, setTravellerId] = useState(code.travellerId);
  const [itineraryItemId, setItineraryItemId] = useState(code.itineraryItemId);
  const slot = findSlot(slots, { travellerId, itineraryItemId });
  const { barcode, leg } = code;
  const title = barcode.boardingPass?.name ?? t('ticketing.loose.notAPass');

  return (
    <Card variant="outline">
      <Column role="group" aria-label={title}>
        <Row gap="md">
          <Column grow gap="none">
            <RecordText
              title={title}
              subtitle={
                leg
                  ? `${passFlightNumber(leg)} · ${leg.from} → ${leg.to}`
                  : t('ticketing.loose.notAPassHint')
              }
            />
          </Column>
          <BarcodeThumbnail barcode={barcode} />
        </Row>
        <FieldRow>
          <Select
            label={t('ticketing.loose.traveller')}
            options={trip.travellers.map(({ id, nameLatin }) => ({
              value: id,
              label: nameLatin,
            }))}
            value={travellerId}
            onChange={setTravellerId}
          />
          <Select
            label={t('ticketing.loose.leg')}
            options={trip.itinerary.filter(takesTickets).map((item) => ({
              value: item.id,
              label: serviceAndTime(item, locale),
            }))}
            value={itineraryItemId}
            onChange={setItineraryItemId}
          />
        </FieldRow>
        <Row justify="flex-end" wrap>
          <Button
            compact
            variant="link"
            label={t('ticketing.loose.drop')}
            onPress={onDrop}
          />
          <Button
            compact
            variant="secondary"
            label={t('ticketing.loose.place')}
            disabled={!slot}
            onPress={() => slot && onPlace(slot)}
          />
        </Row>
      </Column>
    </Card>
  );
}
