import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { TravellerDto, TripDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshEverything } from '../../hooks/booking/use-booking';
import { useCheckedForm } from '../../hooks/use-dto-form';
import { correctName } from '../../services/booking/booking-service';
import { showToast } from '../../stores/toast.store';
import {
  type NameEntry,
  nameInput,
  nameProblems,
} from '../../utils/booking/traveller-entry';
import { Button, Column, ErrorBanner, ListRow, Sheet, Text } from '../ui';
import { NameFields } from './name-fields';

export function NameCorrectionSheet({
  trip,
  onClose,
}: {
  trip: TripDto;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<TravellerDto | null>(null);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { form, control, submit, submitting, error } =
    useCheckedForm<NameEntry>(
      (value) => ({ value, fields: nameProblems(value) }),
      { familyName: '', givenName: '' },
    );
  const choose = (traveller: TravellerDto): void => {
    const { familyName, givenName } = traveller;
    form.reset({ familyName, givenName });
    setChosen(traveller);
  };
  const save = async ({ id }: TravellerDto, name: NameEntry): Promise<void> => {
    await correctName(trip.id, id, nameInput(name));
    refreshEverything(queryClient);
    showToast(t('booking.correction.saved'));
    onClose();
  };
  const messageAgency = (): void => {
    onClose();
    navigation.navigate('Thread', { bookingId: trip.id });
  };
  return (
    <Sheet
      visible
      title={t('booking.correction.title')}
      onClose={onClose}
      footer={
        !chosen &&
        trip.tickets.length > 0 && (
          <Button
            variant="secondary"
            icon="message-text-outline"
            label={t('booking.cancel.messageAgency')}
            onPress={messageAgency}
          />
        )
      }
    >
      <Text variant="small" color="secondaryText">
        {t('booking.correction.intro')}
      </Text>
      {chosen ? (
        <Column>
          <NameFields control={control} family="familyName" given="givenName" />
          <ErrorBanner error={error} />
          <Button
            label={t('common.save')}
            busy={submitting}
            onPress={submit((name) => save(chosen, name))}
          />
        </Column>
      ) : (
        <View>
          {trip.travellers.map((traveller) =>
            trip.tickets.some(
              ({ travellerId }) => travellerId === traveller.id,
            ) ? (
              <ListRow
                key={traveller.id}
                icon="lock-outline"
                title={traveller.nameLatin}
                subtitle={t('booking.correction.issued')}
              />
            ) : (
              <ListRow
                key={traveller.id}
                icon="account-edit-outline"
                title={traveller.nameLatin}
                onPress={() => choose(traveller)}
              />
            ),
          )}
        </View>
      )}
    </Sheet>
  );
}
