import {
  localized,
  needsTicket,
  type ItineraryItemDto,
} from '@travel-booking/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/use-format';
import { colors, spacing } from '../../styles';
import type { Slot } from '../../utils/ticketing/ticket-drafts';
import { Card, Column, Divider, Icon, Row, Text } from '../ui';
import { KIND_ICONS } from '../search/catalog-icons';
import { serviceAndTime } from './leg-text';

interface LegCardProps {
  item: ItineraryItemDto;
  slots: Slot[];
  renderSlot: (slot: Slot) => ReactElement;
}

export function LegCard({
  item,
  slots,
  renderSlot,
}: LegCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const service = serviceAndTime(item, locale);
  return (
    <Card variant="outline" flush>
      <View role="group" aria-label={service}>
        <Row gap="md" style={styles.head}>
          <Icon name={KIND_ICONS[item.kind]} color="primary" />
          <Column grow gap="none">
            <Text bold role="heading" aria-level={2}>
              {localized(item, 'title', locale)}
            </Text>
            <Row wrap justify="space-between" style={styles.facts}>
              <Text variant="small" color="secondaryText">
                {service}
              </Text>
              <Text variant="small" color="secondaryText" tabular>
                {t('ticketing.tickets.progress', {
                  issued: slots.filter(({ ticket }) => ticket).length,
                  total: slots.filter(
                    ({ ticket, traveller }) =>
                      ticket ?? needsTicket(traveller, item),
                  ).length,
                })}
              </Text>
            </Row>
          </Column>
        </Row>
        {slots.map((slot) => (
          <Fragment key={slot.key}>
            <Divider />
            {renderSlot(slot)}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: 0 },
  head: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.infoFill,
  },
});
