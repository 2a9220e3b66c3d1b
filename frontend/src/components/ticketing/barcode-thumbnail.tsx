import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../services/device/server-address';
import { useSession } from '../../stores/session.store';
import { colors, spacing } from '../../styles';
import type { DraftBarcode } from '../../utils/ticketing/ticket-drafts';
import { Text } from '../ui';

export function BarcodeThumbnail({
  barcode,
}: {
  barcode: DraftBarcode;
}): ReactElement {
  const { t } = useTranslation();
  const token = useSession((session) => session.token);
  const { barcodeImageUrl, format, moduleSize } = barcode;
  const source = useMemo(
    () => ({
      uri: serverUrl + barcodeImageUrl,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [barcodeImageUrl, token],
  );
  return (
    <View style={styles.frame}>
      {/* A staff device keeps no copy of other people's tickets. */}
      <Image
        source={source}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={t('ticketing.barcode.picture', { format })}
        style={styles.picture}
      />
      <Text
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {moduleSize ? format : t('ticketing.barcode.cropped', { format })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 100,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
  picture: { width: '100%', height: 44 },
});
