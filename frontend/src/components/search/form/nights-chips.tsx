import type { Market } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, FieldFrame } from '../../ui';

const USUAL_NIGHTS: Record<Market, number[]> = {
  domestic: [1, 2, 3, 4],
  overseas: [2, 3, 4, 5, 6, 7],
};

interface NightsChipsProps {
  market: Market;
  nights: number | undefined;
  onChange: (nights: number | undefined) => void;
}

export function NightsChips({
  market,
  nights,
  onChange,
}: NightsChipsProps): ReactElement {
  const { t } = useTranslation();
  const counts = [
    ...new Set([...USUAL_NIGHTS[market], nights ?? []].flat()),
  ].sort((a, b) => a - b);
  const label = t('search.form.nights');
  return (
    <FieldFrame label={label}>
      <ChipGroup<number | undefined>
        label={label}
        options={[
          { value: undefined, label: t('search.form.anyNights') },
          ...counts.map((count) => ({
            value: count,
            label: t('search.form.nightCount', { nights: count }),
          })),
        ]}
        value={nights}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
