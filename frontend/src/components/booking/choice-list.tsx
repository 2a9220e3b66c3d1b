import { type ChoiceExtra, type Party } from '@travel-booking/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceHeading } from '../search/choice-heading';
import { Badge, Button, ChoiceCard, Column, Section } from '../ui';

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
/** A longer list shows only what is chosen until it is opened, so the next section stays within reach. */
const ALWAYS_OPEN = 3;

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
  const [open, setOpen] = useState(false);
  if (choices.length === 0) return null;
  const selectedId = pendingId ?? held?.id;
  const selected = choices.filter(({ id }) => id === selectedId);
  const folds = choices.length > ALWAYS_OPEN && selected.length > 0;
  const others = t(
    unit === 'seats'
      ? 'search.product.otherLegs'
      : 'booking.options.otherRooms',
    { count: choices.length - 1 },
  );
  return (
    <Section title={title} hint={hint}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {(folds && !open ? selected : choices).map((choice) => {
          const isHeld = choice.id === held?.id;
          const left = isHeld ? null : choice.left;
          const soldOut = left !== null && left < choice.needed;
          return (
            <ChoiceCard
              key={choice.id}
              selected={choice.id === selectedId}
              disabled={soldOut}
              onPress={() =>
                choice.id === selectedId ? setOpen(true) : onChoose(choice.id)
              }
            >
              <ChoiceHeading
                name={choice.name}
                choice={isHeld ? held : choice}
                party={party}
              />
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
      {folds && !open && (
        <Button
          compact
          variant="outline"
          icon="chevron-down"
          label={others}
          accessibilityLabel={`${title}: ${others}`}
          onPress={() => setOpen(true)}
        />
      )}
    </Section>
  );
}
