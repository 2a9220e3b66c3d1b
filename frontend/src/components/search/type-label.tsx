import type { ProductType } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../ui';

/** A type's name for a narrow tile. It wraps at the plus sign, where Japanese would break inside a word. */
export function TypeLabel({
  type,
  bold,
}: {
  type: ProductType;
  bold: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const parts = t(`common.productTypes.${type}`).split(/(?=＋)/);
  return (
    <Row wrap gap="none" justify="center">
      {parts.map((part) => (
        <Text
          key={part}
          variant="caption"
          bold={bold}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {part}
        </Text>
      ))}
    </Row>
  );
}
