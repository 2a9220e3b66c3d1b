import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BarcodeState } from '../../../hooks/trips/use-barcode';
import { useGoBack } from '../../../hooks/use-navigation';
import { useOnline } from '../../../hooks/use-online';
import { useConnected } from '../../../hooks/trips/use-trip-sync';
import { type ColorName, spacing } from '../../../styles';
import { ExpiredBanner } from '../../sign-in/expired-banner';
import { Column, IconButton, Row, Text } from '../../ui';
import { useLastSync, useOfflineMessage } from '../sync-banner';
import { SharePass } from './share-pass';

interface TicketBarProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  isInfant: boolean;
  title: string;
  /** Above the title. */
  overline?: string;
  ink: ColorName;
  barcode: BarcodeState;
  onOtherLeg?: () => void;
}

export function TicketBar({
  ticket,
  item,
  isInfant,
  title,
  overline,
  ink,
  barcode,
  onOtherLeg,
}: TicketBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const online = useOnline();
  const offlineMessage = useOfflineMessage();
  const lastSync = useLastSync();
  const connected = useConnected();
  return (
    <Column gap="none" style={styles.bar}>
      <Row gap="none">
        <IconButton
          icon="arrow-left"
          color={ink}
          label={t('common.back')}
          onPress={goBack}
        />
        <Column grow gap="none">
          {overline ? (
            <Text
              variant="caption"
              bold
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {overline}
            </Text>
          ) : null}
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
        {barcode.kind !== 'missing' && (
          <SharePass
            ticket={ticket}
            item={item}
            isInfant={isInfant}
            barcode={barcode}
            ink={ink}
          />
        )}
      </Row>
      <ExpiredBanner rounded />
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
