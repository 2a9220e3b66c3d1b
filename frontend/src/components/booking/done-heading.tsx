import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column, Icon, Text } from '../ui';

export function DoneHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column align="center" gap="sm" style={styles.hero}>
      <View style={styles.disc}>
        <Icon name="check-bold" size={36} color="inverse" />
      </View>
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.sm },
  disc: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
});
