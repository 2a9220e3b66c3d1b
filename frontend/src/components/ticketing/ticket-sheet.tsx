import {
  passMismatches,
  TicketInputDto,
  type ReadBarcodeDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../hooks/use-dto-form';
import { useLocale } from '../../hooks/use-format';
import { useBarcodeReader } from '../../hooks/ticketing/use-ticketing';
import { pickDocument } from '../../services/device/file-picker';
import { RequestError } from '../../services/request-error';
import {
  lacksNumber,
  withBarcode,
  type Slot,
  type TicketDraft,
} from '../../utils/ticketing/ticket-drafts';
import {
  BilingualField,
  CODE_INPUT,
  FieldRow,
  NumberField,
  PLAIN_INPUT,
  TimeField,
} from '../staff';
import { Button, ErrorBanner, Row, Text, TextField } from '../ui';
import { BarcodeThumbnail } from './barcode-thumbnail';
import { FormSheet } from './form-sheet';
import { serviceAndTime } from './leg-text';

interface TicketSheetProps {
  slot: Slot;
  draft: TicketDraft;
  onDone: (draft: TicketDraft) => void;
  onClose: () => void;
}

/** One ticket's details, typed in or corrected. Nothing is issued until the whole batch is. */
export function TicketSheet({
  slot,
  draft: opened,
  onDone,
  onClose,
}: TicketSheetProps): ReactElement {
  // A colleague's save while the sheet is open must surface as a conflict.
  const [draft] = useState(opened);
  const { t } = useTranslation();
  const locale = useLocale();
  const dtoForm = useDtoForm(TicketInputDto, draft.input);
  const { control, form } = dtoForm;
  const [barcode, setBarcode] = useState(draft.barcode);

  const attach = (found: ReadBarcodeDto[]): void => {
    const fitting = found.find(
      ({ boardingPass }) =>
        boardingPass && passMismatches(boardingPass, slot).length === 0,
    );
    const attached = withBarcode(
      { ...draft, input: form.getValues(), barcode },
      fitting ?? found[0],
      slot.item,
    );
    form.reset(attached.input, { keepDefaultValues: true });
    setBarcode(attached.barcode);
  };
  const reader = useBarcodeReader(attach);

  const finish = (input: TicketInputDto): void => {
    if (lacksNumber(input))
      throw new RequestError('invalid_input', 400, {
        ticketNumber: 'ticket_or_reservation',
      });
    // What the agent vouched for was the ticket as it was.
    onDone({
      ...draft,
      input: { ...input, mismatchConfirmed: false },
      barcode,
    });
  };
  const codeField = (
    name:
      | 'ticketNumber'
      | 'reservationNumber'
      | 'airlineCode'
      | 'car'
      | 'seat'
      | 'gate'
      | 'boardingGroup',
  ): ReactElement => (
    <TextField
      {...CODE_INPUT}
      control={control}
      name={name}
      label={t(`ticketing.fields.${name}`)}
    />
  );
  const isRail = slot.item.kind === 'rail';

  return (
    <FormSheet
      title={slot.traveller.nameLatin}
      dtoForm={dtoForm}
      hasOtherChanges={barcode !== draft.barcode}
      submitLabel={t('ticketing.sheet.done')}
      onSubmit={finish}
      onClose={onClose}
    >
      <Text color="secondaryText">{serviceAndTime(slot.item, locale)}</Text>
      <Row wrap>
        {barcode && <BarcodeThumbnail barcode={barcode} />}
        <Button
          compact
          variant="outline"
          icon="qrcode"
          label={t(
            barcode
              ? 'ticketing.sheet.replaceBarcode'
              : 'ticketing.sheet.addBarcode',
          )}
          busy={reader.isReading}
          onPress={() => reader.readFrom(pickDocument)}
        />
        {barcode && (
          <Button
            compact
            variant="dangerLink"
            label={t('common.remove')}
            onPress={() => setBarcode(null)}
          />
        )}
      </Row>
      <ErrorBanner error={reader.error} area="ticketing" />
      <FieldRow>
        {codeField('ticketNumber')}
        {codeField('reservationNumber')}
      </FieldRow>
      <FieldRow narrow>
        {codeField(isRail ? 'car' : 'airlineCode')}
        {codeField('seat')}
      </FieldRow>
      {!isRail && (
        <>
          <FieldRow narrow>
            {codeField('gate')}
            <TimeField
              control={control}
              name="boardingTime"
              label={t('ticketing.fields.boardingTime')}
            />
            {codeField('boardingGroup')}
          </FieldRow>
          <NumberField
            control={control}
            name="deadlineMinutes"
            label={t('ticketing.fields.deadlineMinutes')}
            hint={t('ticketing.sheet.deadlineHint')}
          />
        </>
      )}
      {isRail ? (
        <BilingualField
          control={control}
          name="collection"
          label={t('ticketing.fields.collection')}
          multiline
        />
      ) : (
        <TextField
          control={control}
          name="checkInUrl"
          label={t('ticketing.fields.checkInUrl')}
          hint={
            slot.item.checkInUrl
              ? t('ticketing.sheet.checkInUrlHint')
              : undefined
          }
          inputMode="url"
          {...PLAIN_INPUT}
        />
      )}
    </FormSheet>
  );
}
