import { ADULT_AGE, PARTY_LIMITS, partySize } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readParty, type SearchParty } from '../../utils/search/trip-search';
import { ChipGroup, Column, FieldFrame, Stepper } from '../ui';

export interface PartySteppersProps {
  party: SearchParty;
  asksRooms: boolean;
  /** Known once there is a product. */
  infantAgeLimit?: number;
  onChange: (party: SearchParty) => void;
}

export function PartySteppers({
  party,
  asksRooms,
  infantAgeLimit,
  onChange,
}: PartySteppersProps): ReactElement {
  const { t } = useTranslation();
  const change = (changes: Partial<SearchParty>): void =>
    onChange(readParty({ ...party, ...changes }));
  const roomCounts = Array.from(
    { length: partySize(party) },
    (_, index) => index + 1,
  );
  return (
    <Column>
      <Stepper
        label={t('search.party.adults')}
        hint={t('search.party.adultAges', { age: ADULT_AGE })}
        value={party.adults}
        {...PARTY_LIMITS.adults}
        onChange={(adults) => change({ adults })}
      />
      <Stepper
        label={t('search.party.children')}
        hint={t('search.party.childAges', { age: ADULT_AGE })}
        value={party.children}
        {...PARTY_LIMITS.children}
        onChange={(children) => change({ children })}
      />
      <Stepper
        label={t('search.party.infants')}
        hint={
          infantAgeLimit
            ? t('search.party.infantAges', { age: infantAgeLimit })
            : t('search.party.infantHint')
        }
        value={party.infants}
        {...PARTY_LIMITS.infants}
        onChange={(infants) => change({ infants })}
      />
      {asksRooms && roomCounts.length > 1 && (
        <FieldFrame label={t('search.party.rooms')}>
          <ChipGroup<number | undefined>
            label={t('search.party.rooms')}
            options={[
              { value: undefined, label: t('search.party.fewestRooms') },
              ...roomCounts.map((count) => ({
                value: count,
                label: t('search.party.roomCount', { count }),
              })),
            ]}
            value={party.rooms}
            onChange={(rooms) => change({ rooms })}
          />
        </FieldFrame>
      )}
    </Column>
  );
}
