import type { ReactElement } from 'react';
import { Button, type ButtonProps, Row } from '../ui';

export function RemoveButton(
  props: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'compact'>,
): ReactElement {
  return (
    <Row>
      <Button {...props} variant="dangerLink" icon="trash-can-outline" />
    </Row>
  );
}
