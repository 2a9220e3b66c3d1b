import { type BookingDto, parseProblem } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui';

interface TravellerRefusalProps {
  name: string;
  problem: string | undefined;
  booking: BookingDto;
  onRebook: (kind: 'adult' | 'child') => void;
}

/** Why this person can't travel in this place, and the way on. */
export function TravellerRefusal({
  name,
  problem = '',
  booking: { adults, pricePerAdult, pricePerChild },
  onRebook,
}: TravellerRefusalProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { code } = parseProblem(problem);
  if (code === 'same_person' || code === 'infant_too_old')
    return (
      <Banner
        title={t(`booking.names.refused.${code}`, { name })}
        message={t(`booking.names.refused.${code}Hint`)}
      />
    );
  if (code !== 'child_too_old' && code !== 'adult_too_young') return null;

  const kind = code === 'child_too_old' ? 'adult' : 'child';
  const title = t(`booking.names.refused.${code}`, { name });
  if (kind === 'child' && adults === 1)
    return <Banner title={title} message={t('booking.names.needsAdult')} />;
  const [price, booked] =
    kind === 'adult'
      ? [pricePerAdult, pricePerChild]
      : [pricePerChild, pricePerAdult];
  return (
    <Banner
      title={title}
      message={t(`booking.names.price.${kind}`, {
        price: format.yen(price),
        difference: format.yenDifference(price - booked),
      })}
      action={{
        label: t(`booking.names.bookAs.${kind}`),
        onPress: () => onRebook(kind),
      }}
    />
  );
}
