import { useQuery } from '@tanstack/react-query';
import { StopSaleDto, type StopSaleTargetDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BLANK_RANGE, RangeForm } from '../../components/staff/stock';
import { ChipsField, QueryState, Section, Text } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import { useDtoForm } from '../../hooks/use-dto-form';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import {
  fetchStoppedDates,
  staffAccommodations,
  staffLegs,
  staffProductTitles,
  stopSales,
} from '../../services/staff/staff-catalog-service';
import { spansOf } from '../../utils/staff/date-spans';

function useTargetName({
  productId,
  accommodationId,
  legId,
}: StopSaleTargetDto): string | undefined {
  const labels = useCatalogLabels();
  const product = useStaffRecord(staffProductTitles, productId).data;
  const house = useStaffRecord(staffAccommodations, accommodationId).data;
  const leg = useStaffRecord(staffLegs, legId).data;
  return (
    (product && labels.product(product)) ??
    (house && labels.named(house)) ??
    (leg && labels.leg(leg))
  )?.title;
}

function StoppedDates({ target }: { target: StopSaleTargetDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery({
    queryKey: ['staff', 'stop-sales', target],
    queryFn: () => fetchStoppedDates(target),
    staleTime: 0,
  });
  return (
    <Section title={t('staff.stop.now')}>
      <QueryState query={query}>
        {(dates) => (
          <Text>
            {spansOf(dates)
              .map(([from, to]) =>
                from === to ? format.date(from) : format.dateRange(from, to),
              )
              .join('\n') || t('staff.stop.none')}
          </Text>
        )}
      </QueryState>
    </Section>
  );
}

/** Stops or resumes the sales of a product, an inn or a train: whichever the route names. */
export function StopSaleScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId, accommodationId, legId }: StopSaleTargetDto =
    useParams<'StaffProductStop'>();
  const target = { productId, accommodationId, legId };
  const dtoForm = useDtoForm(StopSaleDto, {
    ...target,
    ...BLANK_RANGE,
    stopped: true,
  });
  const { control } = dtoForm;
  const action = useWatch({ control, name: 'stopped' }) ? 'stop' : 'resume';
  return (
    <RangeForm
      title={t('staff.stop.title')}
      subtitle={useTargetName(target)}
      dtoForm={dtoForm}
      send={async (range, headers) =>
        t(`staff.stop.${action}.done`, {
          count: await stopSales(range, headers),
        })
      }
      submitLabel={(count) => t(`staff.stop.${action}.save`, { count })}
      lead={
        <ChipsField
          control={control}
          name="stopped"
          label={t('staff.stop.action')}
          hint={t(
            `staff.stop.hint.${productId ? 'product' : legId ? 'leg' : 'accommodation'}`,
          )}
          options={[
            { value: true, label: t('staff.stop.stop.label') },
            { value: false, label: t('staff.stop.resume.label') },
          ]}
        />
      }
    >
      <StoppedDates target={target} />
    </RangeForm>
  );
}
