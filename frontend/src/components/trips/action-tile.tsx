import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Icon, type IconName, Tappable, Text } from '../ui';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A secondary button that shares a row with others, its label below its icon. */
export function ActionTile({
  icon,
  label,
  onPress,
}: ActionTileProps): ReactElement {
  return (
    <Tappable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={20} />
      <Text variant="small" bold align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.sage,
  },
});
