import { ADULT_AGE, PARTY_LIMITS, type Party } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Stepper } from '../ui';

interface PartySteppersProps {
  party: Party;
  onChange: (party: Party) => void;
}

export function PartySteppers({
  party: { adults, children },
  onChange,
}: PartySteppersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Stepper
        label={t('search.party.adults')}
        hint={t('search.party.adultAges', { age: ADULT_AGE })}
        value={adults}
        {...PARTY_LIMITS.adults}
        onChange={(count) => onChange({ adults: count, children })}
      />
      <Stepper
        label={t('search.party.children')}
        hint={t('search.party.childAges', { age: ADULT_AGE })}
        value={children}
        {...PARTY_LIMITS.children}
        onChange={(count) => onChange({ adults, children: count })}
      />
    </Column>
  );
}
