import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing, stylesFor } from '../../styles';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status, such as "Confirmed" or "Only 3 left". */
export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { ink } = TONES[tone];
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.badge, fills[tone]]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="caption" bold color={ink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const fills = stylesFor(TONES, ({ fill }) => ({
  backgroundColor: colors[fill],
}));

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
