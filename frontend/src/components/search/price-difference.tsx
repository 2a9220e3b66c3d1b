import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui';

/** What a choice adds or saves. No difference is drawn quietly, so that the others stand out. */
export function PriceDifference({ yen }: { yen: number }): ReactElement {
  const format = useFormat();
  const color = yen < 0 ? 'success' : 'text';
  return (
    <Text
      bold={yen !== 0}
      tabular
      align="right"
      maxFontSizeMultiplier={1.5}
      color={yen === 0 ? 'secondaryText' : color}
    >
      {format.yenDifference(yen)}
    </Text>
  );
}
