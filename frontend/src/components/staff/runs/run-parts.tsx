import { StackActions, useNavigation } from '@react-navigation/native';
import {
  localized,
  needsTicket,
  rideOnRun,
  type PassengerDto,
  type RunBookingDto,
  type RunDto,
  type RunStatus,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberAddress } from '../../../hooks/account/use-member-address';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { Badge, Button, Column, Row, Section, Text } from '../../ui';
import { RecordRow } from '../record-row';

const SHOWN_AT_FIRST = 100;

export function RunBadge({
  status,
}: {
  status: RunStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'running') return null;
  return (
    <Badge
      tone={status === 'cancelled' ? 'danger' : 'warning'}
      label={t(`runs.status.${status}`)}
    />
  );
}

function PartyRow({
  party,
  run,
}: {
  party: RunBookingDto;
  run: RunDto;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [format, locale] = [useFormat(), useLocale()];
  const labels = useCatalogLabels();
  const address = useMemberAddress()(party.email);
  const { id: bookingId, number, travellers, status } = party;
  const { leg } = run;
  const seated = ({ nameLatin, car, seat }: PassengerDto): string =>
    seat
      ? `${nameLatin} (${car ? t('runs.seat', { car, seat }) : seat})`
      : nameLatin;
  const lacksTicket = travellers.some(
    (one) => !one.ticketed && needsTicket(one, { kind: leg.mode }),
  );
  return (
    <RecordRow
      title={`${number} · ${format.party(party.adults, party.children, party.infants)}`}
      subtitle={[
        travellers.map(seated).join(', '),
        labels.leg({ ...leg, ...party }).subtitle,
        localized(party, 'title', locale),
        [party.phone, address].filter(Boolean).join(' · '),
      ]
        .filter(Boolean)
        .join('\n')}
      badges={
        <Row wrap gap="xs">
          {status === 'held' ? (
            <Badge tone="warning" label={t('trips.status.held')} />
          ) : (
            lacksTicket && <Badge label={t('runs.notTicketed')} />
          )}
          {rideOnRun(party, { ...leg, ...run }) && (
            <Badge tone="warning" label={t('runs.oldTimes')} />
          )}
          <Badge label={t(`trips.channel.${party.channel}`)} />
        </Row>
      }
      onPress={() => navigate('StaffBooking', { bookingId })}
    />
  );
}

/** On a cancelled run, whoever is still on it has yet to choose. */
export function Passengers({ run }: { run: RunDto }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { bookings, bookingCount: count, updates } = run;
  const isCancelled = run.status === 'cancelled';
  const atFirst = updates.find(({ kind }) => kind === 'cancelled');
  const total = Math.max(count, atFirst?.bookingCount ?? 0);
  const summary = isCancelled
    ? `${t('runs.undecidedCount', { count, total })}\n${t('runs.undecidedHint')}`
    : `${t('runs.bookings', { count })} · ${t('runs.people', { count: run.passengerCount })}`;
  const shown = showsAll ? bookings : bookings.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={t(isCancelled ? 'runs.undecided' : 'runs.passengers')}
      hint={count > 0 ? summary : undefined}
    >
      {count === 0 && (
        <Text color="secondaryText">
          {t(isCancelled && total > 0 ? 'runs.allChosen' : 'runs.nobody')}
        </Text>
      )}
      <Column gap="none">
        {shown.map((party) => (
          <PartyRow key={party.id} party={party} run={run} />
        ))}
      </Column>
      {shown.length < count && (
        <Button
          variant="outline"
          label={t('runs.showAll', { count })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

export function Twins({
  run: { twins, date },
}: {
  run: RunDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { dispatch } = useNavigation();
  if (twins.length === 0) return null;
  return (
    <Section title={t('runs.twins')}>
      <Column gap="none">
        {twins.map(({ leg, status, bookingCount: count, sameRoute }) => (
          <RecordRow
            key={leg.id}
            title={labels.leg(leg).title}
            subtitle={[
              !sameRoute && labels.leg(leg).subtitle,
              t('runs.bookings', { count }),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<RunBadge status={status} />}
            onPress={() =>
              dispatch(StackActions.push('StaffRun', { legId: leg.id, date }))
            }
          />
        ))}
      </Column>
    </Section>
  );
}

export function RunHistory({
  run: { updates },
}: {
  run: RunDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (updates.length === 0) return null;
  return (
    <Section title={t('runs.history')}>
      {updates.map(({ id, kind, summary, bookingCount: count, ...made }) => (
        <Column key={id} gap="none">
          <Text>{t(`runs.done.${kind}`, { summary })}</Text>
          <Text variant="small" color="secondaryText">
            {[
              format.dateTime(made.createdAt),
              t('runs.bookings', { count }),
              made.createdBy,
            ].join(' · ')}
          </Text>
        </Column>
      ))}
    </Section>
  );
}
