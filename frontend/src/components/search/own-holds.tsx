import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimedBooking } from '../../hooks/booking/use-booking';
import { useHasPassed } from '../../hooks/booking/use-countdown';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui';

function OwnHold({ hold }: { hold: TimedBooking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const text = useCatalogText();
  if (useHasPassed(hold.holdEndsAt)) return null;
  return (
    <Banner
      icon="timer-outline"
      title={t('search.ownHold.title', {
        date: format.date(hold.departureDate),
      })}
      message={`${text.read(hold.product, 'title')} · ${format.yen(hold.totalYen)}`}
      action={{
        label: t('search.ownHold.open'),
        onPress: () => navigation.navigate('Booking', { bookingId: hold.id }),
      }}
    />
  );
}

export function OwnHolds({ holds }: { holds: TimedBooking[] }): ReactElement[] {
  return holds.map((hold) => <OwnHold key={hold.id} hold={hold} />);
}
