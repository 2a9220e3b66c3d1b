import type { ReactElement } from 'react';
import { Button, type ButtonProps, Row } from '../ui';

export type Link = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

/** The screens that belong to a saved record. */
export function Links({
  links,
}: {
  links: (Link | false)[];
}): ReactElement | null {
  if (!links.some(Boolean)) return null;
  return (
    <Row wrap>
      {links.map(
        (link, index) =>
          link && (
            <Button
              key={link.label}
              {...link}
              compact
              variant={index === 0 ? 'secondary' : 'outline'}
            />
          ),
      )}
    </Row>
  );
}
