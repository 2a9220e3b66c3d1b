import type { DateRangeDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../../hooks/use-dto-form';
import { saveRange } from '../../../services/staff/staff-catalog-service';
import { checkFilled } from '../../../utils/staff/check-filled';
import { SwitchField } from '../../ui';
import { useLabelled } from '../labelled';
import { BLANK_RANGE, RangeForm } from './range-form';
import type { StockDay, StockProps } from './stock';

/** Sets up many days at once. A new day needs every amount, though the route takes fewer. */
export function StockRangeForm<
  Day extends StockDay,
  Amounts extends FieldValues,
>({ stock }: StockProps<Day, Amounts>): ReactElement {
  const { t } = useTranslation();
  const dtoForm = useCheckedForm<DateRangeDto>(
    (typed) => checkFilled(stock.rangeDto, typed, Object.keys(stock.blank)),
    { ...stock.ownerField, ...stock.blank, ...BLANK_RANGE, overwrite: false },
  );
  const { control } = dtoForm;
  return (
    <RangeForm
      title={t('staff.range.title')}
      subtitle={stock.ownerName}
      dtoForm={dtoForm}
      send={async (range, headers) =>
        t('staff.range.saved', {
          ...(await saveRange(stock.resource, range, headers)),
        })
      }
      submitLabel={(count) => t('staff.range.save', { count })}
    >
      {stock.renderAmounts(control as unknown as Control<Amounts>)}
      <SwitchField {...useLabelled(control, 'range')('overwrite')} />
    </RangeForm>
  );
}
