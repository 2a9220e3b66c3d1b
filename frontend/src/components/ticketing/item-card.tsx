import {
  isCalendarDate,
  localized,
  readTime,
  type ItineraryInputDto,
  type TripDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { FoldingCard, RemoveButton } from '../staff';
import { Badge, Row, Text } from '../ui';
import { ItemFields } from './item-fields';
import { KIND_ICONS } from '../search/catalog-icons';

interface ItemCardProps {
  form: UseFormReturn<ItineraryInputDto>;
  index: number;
  trip: TripDto;
  onRemove: () => void;
}

/** An itinerary item as one line that opens into its fields. */
export function ItemCard({
  form,
  index,
  trip,
  onRemove,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { control } = form;
  const item = useWatch({ control, name: `items.${index}` });
  const hasProblem = Boolean(useFormState({ control }).errors.items?.[index]);

  const title =
    localized(item, 'title', locale) || t('ticketing.itinerary.newItem');
  const when = isCalendarDate(item.startDate)
    ? `${format.date(item.startDate)} ${readTime(item.startTime)}`
    : '';
  const ticketCount = trip.tickets.filter(
    ({ itineraryItemId }) => itineraryItemId === item.id,
  ).length;

  return (
    <FoldingCard
      name={title}
      icon={KIND_ICONS[item.kind]}
      startsOpen={!item.title}
      hasProblem={hasProblem}
      summary={
        <>
          <Row wrap>
            <Text variant="small" color="secondaryText" tabular>
              {when}
            </Text>
            {ticketCount > 0 && (
              <Badge
                tone="success"
                label={t('ticketing.itinerary.tickets', { count: ticketCount })}
              />
            )}
          </Row>
          <Text bold>{title}</Text>
        </>
      }
    >
      <ItemFields form={form} index={index} trip={trip} />
      {ticketCount > 0 ? (
        <Text variant="small" color="secondaryText">
          {t('ticketing.itinerary.ticketedHint')}
        </Text>
      ) : (
        <RemoveButton
          compact
          label={t('ticketing.itinerary.removeItem')}
          onPress={onRemove}
        />
      )}
    </FoldingCard>
  );
}
