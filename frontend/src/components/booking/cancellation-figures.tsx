import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Card, DetailRow, Divider } from '../ui';

interface CancellationFiguresProps {
  feeYen: number;
  refundYen: number;
  feePercent?: number;
}

export function CancellationFigures({
  feeYen,
  refundYen,
  feePercent,
}: CancellationFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card variant="quiet">
      <DetailRow
        label={t('booking.price.paid')}
        value={format.yen(feeYen + refundYen)}
      />
      <DetailRow
        label={
          feePercent
            ? t('booking.cancel.feeAt', { percent: feePercent })
            : t('booking.cancel.fee')
        }
        value={format.yen(-feeYen)}
      />
      <Divider />
      <DetailRow
        strong
        label={t('booking.cancel.refund')}
        value={format.yen(refundYen)}
      />
    </Card>
  );
}
