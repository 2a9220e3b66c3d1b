import { useQuery } from '@tanstack/react-query';
import {
  type CreateStaffBookingDto,
  isCalendarDate,
  type StaffDepartureDto,
  todayInJapan,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { serverNow } from '../../../services/server-clock';
import {
  staffDepartures,
  staffProductTitles,
} from '../../../services/staff/staff-catalog-service';
import {
  ChoiceCard,
  Column,
  DateInput,
  FieldFrame,
  QueryState,
  Row,
  Text,
  useField,
} from '../../ui';
import { RecordPicker } from '../record-picker';
import { seatCounts, StockLeft } from '../stock/stock-left';

const DATES_SHOWN = 4;

interface DepartureCardProps {
  departure: StaffDepartureDto;
  selected: boolean;
  onPress: () => void;
}

function DepartureCard({
  departure,
  ...card
}: DepartureCardProps): ReactElement {
  const { title, subtitle } = useCatalogLabels().departure(departure);
  return (
    <ChoiceCard {...card} disabled={departure.seatsLeft === 0}>
      <Text bold>{title}</Text>
      <Text variant="small">{subtitle}</Text>
      <Row wrap>
        <StockLeft {...seatCounts(departure)} />
      </Row>
    </ChoiceCard>
  );
}

interface DepartureListProps {
  productId: string;
  value: string;
  error: string | undefined;
  onChange: (departureId: string) => void;
}

function DepartureList({
  productId,
  value,
  error,
  onChange,
}: DepartureListProps): ReactElement {
  const { t } = useTranslation();
  const firstDate = todayInJapan(new Date(serverNow()));
  const [typed, setTyped] = useState(firstDate);
  const params = {
    productId,
    dateFrom: isCalendarDate(typed) && typed > firstDate ? typed : firstDate,
    limit: DATES_SHOWN,
  };
  const query = useQuery({
    queryKey: ['staff', staffDepartures.name, params],
    queryFn: () => staffDepartures.list(params),
    staleTime: 0,
  });
  const showFrom = (date: string): void => {
    setTyped(date);
    if (value) onChange('');
  };
  return (
    <>
      <DateInput
        label={t('staff.range.showFrom')}
        value={typed}
        min={firstDate}
        onChange={showFrom}
      />
      <FieldFrame label={t('staff.departure.title')} error={error}>
        <QueryState query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="secondaryText">{t('staff.departure.none')}</Text>
            ) : (
              <Column
                role="radiogroup"
                aria-label={t('staff.departure.title')}
                gap="sm"
              >
                {items.map((departure) => (
                  <DepartureCard
                    key={departure.id}
                    departure={departure}
                    selected={departure.id === value}
                    onPress={() => onChange(departure.id)}
                  />
                ))}
              </Column>
            )
          }
        </QueryState>
      </FieldFrame>
    </>
  );
}

/** A product, then one of its departures. */
export function DepartureChoice({
  form: { control, getValues, setValue },
}: {
  form: UseFormReturn<CreateStaffBookingDto>;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const [productId, setProductId] = useState<string>();
  const { value, onChange, error } = useField({ control, name: 'departureId' });
  const chooseProduct = (id: string | undefined): void => {
    if (id === productId) return;
    setProductId(id);
    setValue('departureId', '');
    const { seatPreference, request, arrivalTime } = getValues('options') ?? {};
    setValue('options', {
      roomPlanId: '',
      seatPreference,
      request,
      arrivalTime,
    });
  };
  return (
    <>
      <RecordPicker
        label={t('staff.product.heading')}
        error={productId ? undefined : error}
        source={staffProductTitles}
        params={{ published: 'true' }}
        describe={labels.product}
        value={productId}
        onChange={(product) => chooseProduct(product?.id)}
      />
      {productId && (
        <DepartureList
          productId={productId}
          value={value as string}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
