import {
  legMinutes,
  type LegDirection,
  type LegDto,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { KIND_ICONS } from '../catalog-icons';
import { ChoiceButton } from '../choice-button';
import { arrivalClock } from '../leg-times';

const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

interface LegButtonProps {
  /** Between the stations where the party gets on and off. */
  leg: LegDto;
  direction: LegDirection;
  date: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function LegButton({
  leg,
  direction,
  date,
  onPress,
  children,
}: LegButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const label = [
    t(`search.product.${direction}`),
    format.date(date),
    unbroken(format.duration(legMinutes(leg, date))),
  ];
  return (
    <ChoiceButton
      icon={KIND_ICONS[leg.mode]}
      label={label.join(' · ')}
      value={`${leg.departureTime} ${read(leg, 'fromName')} → ${unbroken(`${arrivalClock(leg)} `)}${read(leg, 'toName')}`}
      detail={`${read(leg, 'serviceNumber')} · ${read(leg, 'travelClass')}`}
      onPress={onPress}
    >
      {children}
    </ChoiceButton>
  );
}
