import {
  type BookedLegDto,
  type ChangedTripDto,
  LEG_DIRECTIONS,
  type TripDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { colors, radius, spacing } from '../../../styles';
import { arrivalClock } from '../../search/leg-times';
import { Column, Row, Section, Text } from '../../ui';
import { useGuestName } from '../room-list';

interface SideProps {
  label: string;
  lines: string[];
  /** What the other side says; the lines that it lacks stand out. */
  beside: string[];
  isNew?: boolean;
}

function Side({ label, lines, beside, isNew }: SideProps): ReactElement {
  return (
    <Column
      grow
      gap="xs"
      role="group"
      aria-label={label}
      style={[styles.side, isNew && styles.newSide]}
    >
      <Text variant="caption" bold color={isNew ? 'success' : 'secondaryText'}>
        {label}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small" tabular bold={!beside.includes(line)}>
          {line}
        </Text>
      ))}
    </Column>
  );
}

/** Old beside new, for each part of the trip that differs. */
export function ChangeComparison({
  trip,
  after,
}: {
  trip: TripDto;
  after: ChangedTripDto;
}): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const nameOf = useGuestName();
  const legLines = (leg: BookedLegDto | null): string[] =>
    leg
      ? [
          format.date(leg.date),
          `${leg.departureTime} ${read(leg, 'fromName')}`,
          `${arrivalClock(leg)} ${read(leg, 'toName')}`,
          read(leg, 'serviceNumber'),
          read(leg, 'travelClass'),
        ]
      : [];
  const roomLines = ({
    options: { roomPlan },
    rooms,
    travellers,
  }: ChangedTripDto): string[] =>
    roomPlan
      ? [
          read(roomPlan, 'name'),
          t(`search.meals.${roomPlan.meals}`),
          ...rooms.map((_, index) =>
            t(
              rooms.length > 1
                ? 'booking.rooms.guests'
                : 'booking.rooms.guestsOfOne',
              {
                number: index + 1,
                guests: travellers
                  .filter(({ room }) => room === index)
                  .map(({ nameLatin }) => nameLatin)
                  .join(t('booking.listGap')),
              },
            ),
          ),
        ]
      : [];
  const parts: {
    title: string;
    linesOf: (version: ChangedTripDto) => string[];
  }[] = [
    ...LEG_DIRECTIONS.map((direction) => ({
      title: t(`booking.options.${direction}`),
      linesOf: ({ options }: ChangedTripDto) =>
        legLines(options[`${direction}Leg`]),
    })),
    {
      title: t('booking.steps.names'),
      linesOf: ({ travellers }) => travellers.map(nameOf),
    },
    { title: t('booking.options.room'), linesOf: roomLines },
  ];
  return parts.flatMap(({ title, linesOf }) => {
    const [now, then] = [trip, after].map(linesOf);
    if (now.join('\n') === then.join('\n')) return [];
    return (
      <Section key={title} title={title}>
        <Row align="stretch">
          <Side label={t('booking.change.before')} lines={now} beside={then} />
          <Side
            isNew
            label={t('booking.change.after')}
            lines={then}
            beside={now}
          />
        </Row>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  side: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  newSide: { backgroundColor: colors.sageFill },
});
