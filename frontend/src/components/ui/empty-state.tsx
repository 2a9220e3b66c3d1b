import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import type { Action } from './banner';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="primary" />
      </View>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  disc: {
    padding: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.infoFill,
  },
  action: { minWidth: 200, marginTop: spacing.sm },
});
