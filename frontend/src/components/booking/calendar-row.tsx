import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTrip } from '../../hooks/trips/use-trip';
import { useFormat, useLocale } from '../../hooks/use-format';
import { offerEvent } from '../../services/device/calendar';
import { calendarEventOf } from '../../utils/booking/calendar-events';
import { KIND_ICONS } from '../search/catalog-icons';
import {
  Banner,
  ErrorBanner,
  Icon,
  ListRow,
  QueryState,
  Sheet,
  Text,
} from '../ui';

function Events({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const offer = useMutation({ mutationFn: offerEvent });
  return (
    <>
      <Text variant="small" color="secondaryText">
        {t('booking.calendar.intro')}
      </Text>
      {offer.data === false && (
        <Banner tone="warning" message={t('booking.calendar.refused')} />
      )}
      <ErrorBanner error={offer.error} />
      <QueryState query={useTrip(bookingId)}>
        {(trip) => (
          <View>
            {trip.itinerary.map((item) => {
              const event = calendarEventOf(item, trip, locale);
              return (
                <ListRow
                  key={item.id}
                  icon={KIND_ICONS[item.kind]}
                  title={event.title}
                  subtitle={format.dateTime(item.start, item.startZone)}
                  trailing={<Icon name="calendar-plus" color="primary" />}
                  onPress={() => offer.mutate(event)}
                />
              );
            })}
          </View>
        )}
      </QueryState>
    </>
  );
}

/** A phone's share sheet offers no calendar for a file, and its own dialog takes one event at a time. */
export function CalendarRow({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('booking.actions.calendar');
  return (
    <>
      <ListRow
        icon="calendar-plus"
        title={title}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Events bookingId={bookingId} />
      </Sheet>
    </>
  );
}
