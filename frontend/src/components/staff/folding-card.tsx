import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles';
import { Card, Column, Icon, type IconName, Tappable } from '../ui';

interface FoldingCardProps {
  /** Names the card for screen readers. */
  name: string;
  icon?: IconName;
  summary: ReactNode;
  startsOpen: boolean;
  /** A card with a refused field opens, and stays open. */
  hasProblem: boolean;
  children: ReactNode;
}

/** A row of a long form: a summary that opens into its fields. */
export function FoldingCard({
  name,
  icon,
  summary,
  startsOpen,
  hasProblem,
  children,
}: FoldingCardProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  if (hasProblem && !open) setOpen(true);
  return (
    <Card variant="outline" flush>
      <Column gap="none" role="group" aria-label={name}>
        <Tappable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.head}
        >
          {icon && <Icon name={icon} color="primary" />}
          <Column grow gap="none">
            {summary}
          </Column>
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
          />
        </Tappable>
        {open && <Column style={styles.body}>{children}</Column>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
