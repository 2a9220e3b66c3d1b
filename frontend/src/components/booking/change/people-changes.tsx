import type { TripDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type DraftGuest,
  withGuest,
  withoutGuest,
} from '../../../utils/booking/change-draft';
import { partyOf } from '../../../utils/booking/trip-picks';
import { Button, ListRow, Section } from '../../ui';
import { useGuestName } from '../room-list';
import { AddTravellerSheet, type InfantTerms } from './add-traveller-sheet';

interface PeopleChangesProps {
  trip: TripDto;
  guests: DraftGuest[];
  sleeps: number | undefined;
  infantTerms: InfantTerms | undefined;
  onChange: (guests: DraftGuest[]) => void;
}

export function PeopleChanges({
  trip,
  guests,
  sleeps,
  infantTerms,
  onChange,
}: PeopleChangesProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useGuestName();
  const [adding, setAdding] = useState(false);
  const people: DraftGuest[] = [
    ...trip.travellers,
    ...guests.filter(({ id }) => !id),
  ];

  function row(person: DraftGuest): ReactElement {
    const going = person.id
      ? guests.find(({ id }) => id === person.id)
      : person;
    const isLastAdult = going?.kind === 'adult' && partyOf(guests).adults === 1;
    const action = going ? 'remove' : 'keep';
    const state = going ? !person.id && 'joins' : 'leaves';
    const toggle = (): void =>
      onChange(
        going
          ? withoutGuest(guests, going, sleeps)
          : withGuest(guests, person, sleeps),
      );
    return (
      <ListRow
        key={person.id ?? person.nameLatin + person.birthDate}
        icon={
          going
            ? person.id
              ? 'account-outline'
              : 'account-plus-outline'
            : 'account-remove-outline'
        }
        destructive={!going}
        title={nameOf(person)}
        subtitle={state ? t(`booking.change.${state}`) : undefined}
        trailing={
          !isLastAdult && (
            <Button
              compact
              variant="link"
              label={t(`booking.change.${action}`)}
              accessibilityLabel={`${t(`booking.change.${action}`)}: ${person.nameLatin}`}
              onPress={toggle}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t('booking.steps.names')}>
      <View>{people.map(row)}</View>
      <Button
        compact
        variant="outline"
        icon="account-plus-outline"
        label={t('booking.change.add')}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <AddTravellerSheet
          trip={trip}
          others={people}
          infantTerms={infantTerms}
          onAdd={(newcomer) => onChange(withGuest(guests, newcomer, sleeps))}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
