import {
  passDate,
  passFlightText,
  passSeat,
  todayInJapan,
  type PassCandidateDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { errorText } from '../../services/error-text';
import { serverNow } from '../../services/server-clock';
import type { BatchPass, PassQuestion } from '../../utils/ticketing/pass-batch';
import { Button, Card, Column, Divider, Row, Text } from '../ui';
import { serviceAndTime } from './leg-text';

interface DoubtfulPassProps {
  pass: BatchPass;
  question: PassQuestion;
  onChoose: (choice: BatchPass['choice']) => void;
}

function Candidate({
  candidate,
  onUse,
}: {
  candidate: PassCandidateDto;
  onUse?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { travellerName, bookingNumber, differences, otherHolders, ticket } =
    candidate;
  const title = `${travellerName} · ${bookingNumber}`;
  const notes = [
    ...differences.map((fact) => t(`ticketing.batch.differs.${fact}`)),
    ...otherHolders.map(({ clash, bookingNumber }) =>
      t('ticketing.batch.heldIn', {
        fact: t(`ticketing.fields.${clash}`),
        bookingNumber,
      }),
    ),
    ticket &&
      t('ticketing.batch.hasTicket', {
        facts:
          [ticket.seat, ticket.reservationNumber].filter(Boolean).join(' · ') ||
          ticket.ticketNumber,
      }),
  ].filter(Boolean);
  return (
    <>
      <Divider />
      <Row gap="md">
        <Column grow gap="none">
          <Text>{title}</Text>
          <Text variant="small" color="secondaryText">
            {serviceAndTime(candidate, locale)}
          </Text>
          {notes.length > 0 && <Text variant="small">{notes.join(' · ')}</Text>}
        </Column>
        {onUse && (
          <Button
            compact
            variant="secondary"
            label={t('ticketing.loose.place')}
            accessibilityLabel={`${t('ticketing.loose.place')}: ${title}`}
            onPress={onUse}
          />
        )}
      </Row>
    </>
  );
}

/** A pass of a batch that the agent must place or leave out, with the reason. */
export function DoubtfulPass({
  pass,
  question,
  onChoose,
}: DoubtfulPassProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, leg, candidates, fileName, refusal } = pass;
  const near = todayInJapan(new Date(candidates[0]?.start ?? serverNow()));
  return (
    <Card variant="outline">
      <Column role="group" aria-label={name} gap="sm">
        <Row gap="md" align="flex-start">
          <Column grow gap="none">
            <Text bold>{name}</Text>
            <Text variant="small">
              {[
                passFlightText(leg),
                format.date(passDate(leg, near)),
                passSeat(leg),
                leg.reservationNumber,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="caption" color="secondaryText">
              {fileName}
            </Text>
          </Column>
          <Button
            compact
            variant="link"
            label={t('ticketing.loose.drop')}
            onPress={() => onChoose('skip')}
          />
        </Row>
        <Text variant="small" bold color="warning">
          {question === 'refused'
            ? errorText(refusal, 'ticketing')
            : t(`ticketing.batch.questions.${question}`)}
        </Text>
        {candidates.map((candidate) => (
          <Candidate
            key={candidate.itineraryItemId + candidate.travellerId}
            candidate={candidate}
            onUse={
              question === 'twoPasses' ? undefined : () => onChoose(candidate)
            }
          />
        ))}
      </Column>
    </Card>
  );
}
