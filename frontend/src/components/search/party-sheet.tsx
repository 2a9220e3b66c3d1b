import type { Party } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../ui';
import { PartySteppers } from './party-steppers';

interface PartySheetProps {
  party: Party;
  /** A product's own rules for children and infants. */
  note?: string;
  onChange: (party: Party) => void;
  onClose: () => void;
}

/** Every change applies at once. Mount it to open it. */
export function PartySheet({
  party,
  note,
  onChange,
  onClose,
}: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('search.party.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PartySteppers party={party} onChange={onChange} />
      {note ? (
        <Text variant="small" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </Sheet>
  );
}
