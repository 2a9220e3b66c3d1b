import type { ReactElement } from 'react';
import { Text } from '../ui';

export interface RecordLabel {
  title: string;
  subtitle?: string;
}

/** A record's name over a quieter line. Put it in a `Column`. */
export function RecordText({ title, subtitle }: RecordLabel): ReactElement {
  return (
    <>
      <Text bold>{title}</Text>
      {subtitle ? (
        <Text variant="small" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}
