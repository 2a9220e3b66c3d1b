import {
  BARCODE_FORMATS,
  PastedBarcodeDto,
  type ReadBarcodeDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../hooks/use-dto-form';
import { RequestError } from '../../services/request-error';
import { drawPastedBarcode } from '../../services/ticketing/ticketing-service';
import { PLAIN_INPUT } from '../staff';
import { ChipsField, TextField } from '../ui';
import { FormSheet } from './form-sheet';

interface PasteSheetProps {
  onRead: (barcodes: ReadBarcodeDto[]) => void;
  onClose: () => void;
}

const FORMAT_OPTIONS = BARCODE_FORMATS.map((format) => ({
  value: format,
  label: format,
}));

export function PasteSheet({ onRead, onClose }: PasteSheetProps): ReactElement {
  const { t } = useTranslation();
  const dtoForm = useDtoForm(PastedBarcodeDto, { text: '', format: 'PDF417' });
  const { control } = dtoForm;
  const draw = async (pasted: PastedBarcodeDto): Promise<void> => {
    if (!pasted.text)
      throw new RequestError('invalid_input', 400, { text: 'required' });
    onRead(await drawPastedBarcode(pasted));
  };
  return (
    <FormSheet
      title={t('ticketing.paste.title')}
      dtoForm={dtoForm}
      submitLabel={t('ticketing.paste.submit')}
      onSubmit={draw}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={t('ticketing.paste.text')}
        hint={t('ticketing.paste.textHint')}
        multiline
        autoFocus
        {...PLAIN_INPUT}
      />
      <ChipsField
        control={control}
        name="format"
        label={t('ticketing.paste.format')}
        hint={t('ticketing.paste.formatHint')}
        options={FORMAT_OPTIONS}
      />
    </FormSheet>
  );
}
