import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useSession } from '../../stores/session.store';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { colors, radius, readable, sizes, spacing } from '../../styles';
import { Column, Icon, Row, Tappable, Text } from '../ui';

/** It shares the screen with a barcode, which needs the room. */
const LARGEST_TEXT = 1.3;

interface ExpiredBannerProps {
  /** For where it doesn't reach the screen's edges. */
  rounded?: boolean;
}

function Strip({ rounded }: ExpiredBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const syncedAt = useSavedTrips((saved) => saved.syncedAt);
  return (
    <Tappable
      style={[styles.strip, rounded && styles.rounded]}
      onPress={() => navigation.navigate('SignIn')}
    >
      <Row style={readable}>
        <Icon name="sync-alert" size={20} color="warning" />
        <Column grow gap="none">
          <Text
            variant="small"
            bold
            color="warning"
            maxFontSizeMultiplier={LARGEST_TEXT}
          >
            {syncedAt
              ? t('account.expired.since', { time: format.dateTime(syncedAt) })
              : t('account.expired.notUpdated')}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={LARGEST_TEXT}>
            {t('account.expired.signIn')}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="warning" />
      </Row>
    </Tappable>
  );
}

/** A strip that stays while the session is expired. `Screen` draws one below its header. */
export function ExpiredBanner(props: ExpiredBannerProps): ReactElement | null {
  return useSession(({ status }) => status === 'expired') ? (
    <Strip {...props} />
  ) : null;
}

const styles = StyleSheet.create({
  rounded: { marginHorizontal: spacing.sm, borderRadius: radius.md },
  strip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.warningFill,
  },
});
