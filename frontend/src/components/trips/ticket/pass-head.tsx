import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../styles';
import { passKindOf } from '../../../utils/trips/trip-tickets';
import { Column, Row, Text } from '../../ui';
import { PassField } from './pass-parts';

/** What staff at a gate look for: what this is, whose it is, and where they board and sit. */
export const PassHead = memo(function PassHead({
  ticket,
  item,
  isInfant,
}: {
  ticket: TicketDto;
  item: ItineraryItemDto;
  isInfant: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // A withheld pass's gate and time may be those of the flight that it was for.
  const { gate, boardingTime, boardingGroup } = ticket;
  const showsGate =
    Boolean(gate ?? boardingTime ?? boardingGroup) &&
    ticket.barcodeWithheld.length === 0;
  return (
    <View>
      <Row justify="space-between" wrap gap="none" style={styles.kind}>
        <Text variant="small" bold color="primary" maxFontSizeMultiplier={1.3}>
          {t(`trips.ticket.kinds.${passKindOf(ticket, item)}`)}
        </Text>
        {ticket.addedByMember && (
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
          >
            {t('trips.ownPass.mark')}
          </Text>
        )}
      </Row>
      <Column gap="xs" style={styles.facts}>
        <Row gap="lg" align="flex-start">
          <Column grow gap="none">
            <PassField
              large={ticket.travellerName.length <= 16}
              label="passenger"
              value={ticket.travellerName}
            />
            {isInfant && (
              <Text variant="small" bold maxFontSizeMultiplier={1.5}>
                {t('trips.ticket.infant')}
              </Text>
            )}
          </Column>
          <PassField large label="car" value={ticket.car} align="right" />
          <PassField large label="seat" value={ticket.seat} align="right" />
        </Row>
        {showsGate && (
          <Row gap="lg" justify="space-between" align="flex-start">
            <PassField label="gate" value={gate} />
            <PassField label="boardingTime" value={boardingTime} />
            <PassField
              label="boardingGroup"
              value={boardingGroup}
              align={(gate ?? boardingTime) ? 'right' : 'left'}
            />
          </Row>
        )}
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  kind: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.infoFill,
  },
  facts: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
