import type { ReactElement } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import { DateField, Text } from '../../ui';
import { Links } from '../links';
import { RecordForm } from '../record-form';
import type { StockDay, StockProps } from './stock';

/** The form of the day that the route names. */
export function StockDayForm<
  Day extends StockDay,
  Amounts extends FieldValues,
>({ stock }: StockProps<Day, Amounts>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useParams<'StaffDeparture' | 'StaffAllotment'>();
  const blank: FieldValues = { ...stock.ownerField, ...stock.blank, date: '' };
  return (
    <RecordForm
      title={stock.words.day}
      subtitle={() => stock.ownerName}
      id={id}
      resource={stock.resource}
      dto={stock.dayDto}
      blank={blank as DefaultValues<Amounts & { date: string }>}
    >
      {({ control, record }) => (
        <>
          {record ? (
            <Text variant="heading">{format.fullDate(record.date)}</Text>
          ) : (
            <DateField
              control={control as unknown as Control<{ date: string }>}
              name="date"
              label={t('staff.field.date')}
            />
          )}
          {stock.renderAmounts(
            control as unknown as Control<Amounts>,
            record && t('staff.stock.taken', { ...stock.countsOf(record) }),
          )}
          {record && stock.linksOf && <Links links={stock.linksOf(record)} />}
        </>
      )}
    </RecordForm>
  );
}
