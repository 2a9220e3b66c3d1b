import {
  extraTotal,
  type ChoiceExtra,
  type Party,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { Badge, Row, Text } from '../ui';

const NAME_WIDTH = 110;

interface ChoiceHeadingProps {
  name: string;
  choice: ChoiceExtra & { isDefault: boolean };
  party: Party;
}

/** A train, flight or room's name, and "Included" or what it adds for the whole party. */
export function ChoiceHeading({
  name,
  choice,
  party,
}: ChoiceHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const flexBasis = NAME_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap align="flex-start" style={{ rowGap: 0 }}>
      <Text bold style={{ flexGrow: 1, flexBasis }}>
        {name}
      </Text>
      {choice.isDefault ? (
        <Badge tone="success" label={t('search.product.included')} />
      ) : (
        <Text bold tabular>
          {format.yenDifference(extraTotal(choice, party))}
        </Text>
      )}
    </Row>
  );
}
