import type { TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../../styles';
import { Column, IconButton, Row, Text } from '../../ui';

interface TicketPagerProps {
  /** The whole trip's, in order of leg and then traveller. */
  tickets: TicketDto[];
  ticket: TicketDto;
  ink: ColorName;
  onStep: (step: 1 | -1) => void;
}

export function TicketPager({
  tickets,
  ticket,
  ink,
  onStep,
}: TicketPagerProps): ReactElement | null {
  const { t } = useTranslation();
  if (tickets.length < 2) return null;
  const party = [
    ...new Set(
      tickets
        .filter(
          ({ itineraryItemId }) => itineraryItemId === ticket.itineraryItemId,
        )
        .map(({ travellerId }) => travellerId),
    ),
  ];
  const legs = [
    ...new Set(tickets.map(({ itineraryItemId }) => itineraryItemId)),
  ];
  const position = [
    party.length > 1 &&
      t('trips.ticket.travellerOf', {
        index: party.indexOf(ticket.travellerId) + 1,
        total: party.length,
      }),
    legs.length > 1 &&
      t('trips.ticket.legOf', {
        index: legs.indexOf(ticket.itineraryItemId) + 1,
        total: legs.length,
      }),
  ];
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        color={ink}
        label={t('trips.ticket.previous')}
        disabled={ticket === tickets[0]}
        onPress={() => onStep(-1)}
      />
      <Column grow>
        <Text
          variant="small"
          bold
          color={ink}
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {position.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        color={ink}
        label={t('trips.ticket.next')}
        disabled={ticket === tickets.at(-1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
