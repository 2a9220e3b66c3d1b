import { useNavigation } from '@react-navigation/native';
import type { TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassRemoval } from '../../../hooks/trips/use-own-passes';
import { errorText } from '../../../services/error-text';
import { showToast } from '../../../stores/toast.store';
import { Button, confirm } from '../../ui';

export function RemovePass({ ticket }: { ticket: TicketDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = usePassRemoval();
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('trips.ownPass.removeTitle'),
      message: t('trips.ownPass.removeHint'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!sure) return;
    try {
      await removal.mutateAsync(ticket);
      showToast(t('trips.ownPass.removed'));
      navigation.navigate(
        'Trip',
        { bookingId: ticket.bookingId, tab: 'tickets' },
        { pop: true },
      );
    } catch (failure) {
      showToast(errorText(failure, 'trips'));
    }
  };
  return (
    <Button
      compact
      variant="dangerLink"
      label={t('trips.ownPass.remove')}
      busy={removal.isPending}
      onPress={() => void remove()}
    />
  );
}
