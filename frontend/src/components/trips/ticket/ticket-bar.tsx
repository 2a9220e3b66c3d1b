import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { useOnline } from '../../../hooks/use-online';
import { useConnected } from '../../../hooks/trips/use-trip-sync';
import { shareFile } from '../../../services/device/share-file';
import { showToast } from '../../../stores/toast.store';
import { type ColorName, spacing } from '../../../styles';
import { namesOf } from '../../../utils/trips/leg-names';
import { timesOf } from '../../../utils/trips/trip-times';
import { ExpiredBanner } from '../../sign-in/expired-banner';
import { Column, IconButton, Row, Text } from '../../ui';
import { useLastSync, useOfflineMessage } from '../sync-banner';

const UNSAFE_IN_FILE_NAMES = /[\s"#%*/:<>?\\|]+/g;

interface TicketBarProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  title: string;
  ink: ColorName;
  png?: Uint8Array<ArrayBuffer>;
  onOtherLeg?: () => void;
}

export function TicketBar({
  ticket,
  item,
  title,
  ink,
  png,
  onOtherLeg,
}: TicketBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const online = useOnline();
  const offlineMessage = useOfflineMessage();
  const lastSync = useLastSync();
  const connected = useConnected();
  const locale = useLocale();
  const fileName = [
    ticket.travellerName,
    namesOf(item, locale).service,
    timesOf(item, locale).date,
    ticket.seat,
  ]
    .filter(Boolean)
    .join('_')
    .replace(UNSAFE_IN_FILE_NAMES, '-');
  return (
    <Column gap="none" style={styles.bar}>
      <Row gap="none">
        <IconButton
          icon="arrow-left"
          color={ink}
          label={t('common.back')}
          onPress={goBack}
        />
        <Column grow>
          <Text
            role="heading"
            variant="heading"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Column>
        {onOtherLeg && (
          <IconButton
            icon="swap-horizontal"
            color={ink}
            label={t('trips.ticket.otherLeg')}
            onPress={onOtherLeg}
          />
        )}
        {png && (
          <IconButton
            icon="export-variant"
            color={ink}
            label={t('trips.ticket.share')}
            onPress={() =>
              shareFile({
                fileName: `${fileName}.png`,
                content: png,
                mimeType: 'image/png',
              }).catch(() => showToast(t('trips.ticket.cannotShare')))
            }
          />
        )}
      </Row>
      <ExpiredBanner />
      {!connected && (
        <Text
          role="status"
          variant="caption"
          color={ink}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {online ? lastSync : offlineMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
});
