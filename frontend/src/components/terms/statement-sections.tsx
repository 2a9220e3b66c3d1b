import type { StatementSectionDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { Column, Text } from '../ui';

export function StatementSections({
  sections,
}: {
  sections: StatementSectionDto[];
}): ReactElement {
  return (
    <Column gap="lg">
      {sections.map(({ heading, lines }) => (
        <Column key={heading} gap="xs">
          <Text variant="small" bold role="heading" aria-level={3}>
            {heading}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="small" color="secondaryText" selectable>
              {line}
            </Text>
          ))}
        </Column>
      ))}
    </Column>
  );
}
