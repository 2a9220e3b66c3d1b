import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type DimensionValue,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column } from './layout';

const SKELETON_AFTER_MS = 3000;

export function Skeleton({
  height,
  width = '100%',
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  return <View style={[styles.block, { height, width }]} />;
}

function CardSkeletons(): ReactElement {
  return (
    <Column gap="xl" style={styles.cards}>
      {[0, 1].map((key) => (
        <Column key={key} gap="sm">
          <Skeleton height={150} />
          <Skeleton height={20} width="70%" />
          <Skeleton height={16} width="45%" />
        </Column>
      ))}
    </Column>
  );
}

/** A quiet spinner, which gives way to a skeleton when the call is slow. */
export function LoadingState({
  skeleton = <CardSkeletons />,
}: {
  skeleton?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SKELETON_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      testID={slow ? 'skeleton' : 'spinner'}
    >
      {slow ? (
        skeleton
      ) : (
        <ActivityIndicator
          aria-hidden
          color={colors.secondaryText}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.md, backgroundColor: colors.fill },
  cards: { padding: spacing.lg },
  spinner: { paddingVertical: 64 },
});
