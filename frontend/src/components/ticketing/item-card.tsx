import {
  isCalendarDate,
  localized,
  type ItineraryInputDto,
  type TripDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { colors, spacing } from '../../styles';
import { Badge, Button, Card, Column, Icon, Row, Tappable, Text } from '../ui';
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
  const [open, setOpen] = useState(!item.title);
  if (hasProblem && !open) setOpen(true);

  const title =
    localized(item, 'title', locale) || t('ticketing.itinerary.newItem');
  const when = isCalendarDate(item.startDate)
    ? `${format.date(item.startDate)} ${item.startTime}`
    : '';
  const ticketCount = trip.tickets.filter(
    ({ itineraryItemId }) => itineraryItemId === item.id,
  ).length;

  return (
    <Card variant="outline" flush>
      <Column gap="none" role="group" aria-label={title}>
        <Tappable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.head}
        >
          <Icon name={KIND_ICONS[item.kind]} color="primary" />
          <Column grow gap="none">
            <Row wrap>
              <Text variant="small" color="secondaryText" tabular>
                {when}
              </Text>
              {ticketCount > 0 && (
                <Badge
                  tone="success"
                  label={t('ticketing.itinerary.tickets', {
                    count: ticketCount,
                  })}
                />
              )}
            </Row>
            <Text bold>{title}</Text>
          </Column>
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
          />
        </Tappable>
        {open && (
          <Column style={styles.body}>
            <ItemFields form={form} index={index} trip={trip} />
            {ticketCount > 0 ? (
              <Text variant="small" color="secondaryText">
                {t('ticketing.itinerary.ticketedHint')}
              </Text>
            ) : (
              <Row>
                <Button
                  compact
                  variant="dangerLink"
                  icon="trash-can-outline"
                  label={t('ticketing.itinerary.removeItem')}
                  onPress={onRemove}
                />
              </Row>
            )}
          </Column>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
