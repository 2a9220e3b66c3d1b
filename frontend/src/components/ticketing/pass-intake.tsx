import type { LegMode, ReadBarcodeDto } from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBarcodeReader } from '../../hooks/ticketing/use-ticketing';
import { pickDocument } from '../../services/device/file-picker';
import { pickPhoto } from '../../services/device/photo-library';
import { showToast } from '../../stores/toast.store';
import { Button, Card, Column, ErrorBanner, Row, Text } from '../ui';
import { PasteSheet } from './paste-sheet';

/** Takes in what the airline or railway sent. */
export function PassIntake({
  kind,
  onRead,
}: {
  kind: LegMode;
  onRead: (barcodes: ReadBarcodeDto[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [pasting, setPasting] = useState(false);
  const accept = (barcodes: ReadBarcodeDto[]): void => {
    onRead(barcodes);
    showToast(t('ticketing.intake.read', { count: barcodes.length }));
  };
  const reader = useBarcodeReader(accept);
  const paste = (): void => {
    reader.clearError();
    setPasting(true);
  };

  return (
    <Card variant="quiet">
      <Column>
        <Column gap="xs">
          <Text bold>{t(`ticketing.intake.title.${kind}`)}</Text>
          <Text variant="small" color="secondaryText">
            {t(`ticketing.intake.hint.${kind}`)}
          </Text>
        </Column>
        <Row wrap>
          <Button
            variant="secondary"
            icon="file-upload-outline"
            label={t('ticketing.intake.file')}
            busy={reader.isReading}
            onPress={() => reader.readFrom(pickDocument)}
            style={styles.main}
          />
          <Button
            variant="outline"
            icon="image-outline"
            label={t('ticketing.intake.photo')}
            disabled={reader.isReading}
            onPress={() => reader.readFrom(pickPhoto)}
            style={styles.other}
          />
          <Button
            variant="outline"
            icon="content-paste"
            label={t('ticketing.intake.paste')}
            onPress={paste}
            style={styles.other}
          />
        </Row>
        <ErrorBanner error={reader.error} area="ticketing" />
      </Column>
      {pasting && (
        <PasteSheet onRead={accept} onClose={() => setPasting(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 2, flexBasis: 260 },
  other: { flexGrow: 1 },
});
