import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../ui';
import { PartySteppers, type PartySteppersProps } from './party-steppers';

interface PartySheetProps extends PartySteppersProps {
  /** A product's own rules for children and infants. */
  note?: string;
  onClose: () => void;
}

/** Every change applies at once. Mount it to open it. */
export function PartySheet({
  note,
  onClose,
  ...steppers
}: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('search.party.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PartySteppers {...steppers} />
      {note ? (
        <Text variant="small" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </Sheet>
  );
}
