import { useMutation } from '@tanstack/react-query';
import type { BookingFileDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { printDocument, shareDocument } from '../../services/device/documents';
import { Button, ErrorBanner, Row } from '../ui';

export function PrintButtons({
  page,
}: {
  page: () => BookingFileDto;
}): ReactElement {
  const { t } = useTranslation();
  const sending = useMutation({
    mutationFn: (send: typeof printDocument) => send(page()),
  });
  const shared = {
    compact: true,
    variant: 'outline',
    disabled: sending.isPending,
    style: styles.button,
  } as const;
  return (
    <>
      <ErrorBanner error={sending.error} />
      <Row wrap>
        <Button
          {...shared}
          icon="printer-outline"
          label={t('booking.receipt.print')}
          onPress={() => sending.mutate(printDocument)}
        />
        <Button
          {...shared}
          icon="share-variant-outline"
          label={t('booking.receipt.share')}
          onPress={() => sending.mutate(shareDocument)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
