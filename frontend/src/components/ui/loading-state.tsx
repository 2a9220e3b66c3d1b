import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type DimensionValue,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column, Row } from './layout';

const SKELETON_AFTER_MS = 3000;

function Skeleton({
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
    <Column gap="xl">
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

/** For a list whose rows lead with a thumbnail or an icon. */
export function RowSkeletons(): ReactElement {
  return (
    <Column gap="xl">
      {[0, 1, 2, 3].map((key) => (
        <Row key={key} gap="md">
          <Skeleton height={56} width={56} />
          <Column grow gap="sm">
            <Skeleton height={18} width="55%" />
            <Skeleton height={14} width="85%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** For the text below a `PictureHeader`, so it brings its own margin. */
export function TextSkeleton(): ReactElement {
  return (
    <Column style={styles.text}>
      {(['100%', '95%', '100%', '90%', '60%'] as const).map((width, key) => (
        <Skeleton key={key} height={16} width={width} />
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
  text: { padding: spacing.lg },
  spinner: { paddingVertical: 64 },
});
