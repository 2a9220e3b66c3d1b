import { type ChoiceExtra, type Party } from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePrice } from '../search/product/choice-price';
import { Badge, ChoiceCard, Column, Row, Section, Text } from '../ui';

interface Priced extends ChoiceExtra {
  id: string;
  isDefault: boolean;
}

export interface Choice extends Priced {
  name: string;
  details: ReactNode;
  /** Null when only the departure's own seats, which are held, limit it. */
  left: number | null;
  needed: number;
}

interface ChoiceListProps {
  title: string;
  hint?: string;
  unit: 'seats' | 'rooms';
  choices: Choice[];
  /** The choice that the booking holds, at the price at which it was taken. */
  held: Priced | null;
  /** A choice on its way to the server. */
  pendingId: string | undefined;
  party: Party;
  onChoose: (id: string) => void;
}

const FEW_LEFT = 6;

export function ChoiceList({
  title,
  hint,
  unit,
  choices,
  held,
  pendingId,
  party,
  onChoose,
}: ChoiceListProps): ReactElement | null {
  const { t } = useTranslation();
  if (choices.length === 0) return null;
  return (
    <Section title={title} hint={hint}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {choices.map((choice) => {
          const isHeld = choice.id === held?.id;
          const left = isHeld ? null : choice.left;
          const soldOut = left !== null && left < choice.needed;
          return (
            <ChoiceCard
              key={choice.id}
              selected={choice.id === (pendingId ?? held?.id)}
              disabled={soldOut}
              onPress={() => onChoose(choice.id)}
            >
              <Row justify="space-between" align="flex-start">
                <Text bold>{choice.name}</Text>
                <ChoicePrice choice={isHeld ? held : choice} party={party} />
              </Row>
              {choice.details}
              {left !== null && (
                <Badge
                  tone={
                    soldOut ? 'danger' : left <= FEW_LEFT ? 'accent' : 'neutral'
                  }
                  label={
                    soldOut
                      ? t(
                          left === 0
                            ? 'booking.options.soldOut'
                            : 'booking.options.notEnough',
                        )
                      : t(`booking.options.${unit}Left`, { count: left })
                  }
                />
              )}
            </ChoiceCard>
          );
        })}
      </Column>
    </Section>
  );
}
