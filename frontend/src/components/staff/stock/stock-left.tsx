import type { StaffDepartureDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '../../ui';

const FEW = 5;

export interface StockCounts {
  total: number;
  held: number;
  sold: number;
  stopped?: boolean;
}

export function seatCounts(departure: StaffDepartureDto): StockCounts {
  const { seatsTotal: total, seatsHeld: held, seatsSold: sold } = departure;
  return { total, held, sold, stopped: departure.stopped };
}

export function StockLeft({
  total,
  held,
  sold,
  stopped,
}: StockCounts): ReactElement {
  const { t } = useTranslation();
  const left = total - held - sold;
  return (
    <>
      <Badge
        tone={
          stopped || left <= 0 ? 'danger' : left < FEW ? 'warning' : 'neutral'
        }
        label={
          stopped
            ? t('staff.stop.badge')
            : total === 0
              ? t('staff.stock.closed')
              : t('staff.stock.left', { left, total })
        }
      />
      {held + sold > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('staff.stock.taken', { held, sold })}
        </Text>
      )}
    </>
  );
}
