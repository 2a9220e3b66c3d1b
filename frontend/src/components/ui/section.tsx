import type { ReactElement, ReactNode } from 'react';
import type { Action } from './banner';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: Action & { accessibilityLabel?: string };
  children: ReactNode;
}

export function Section({
  title,
  hint,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column>
      <Row justify="space-between">
        <Column grow gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="small" color="secondaryText">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action && (
          <Button
            {...action}
            compact
            variant="link"
            style={{ marginVertical: -10 }}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
