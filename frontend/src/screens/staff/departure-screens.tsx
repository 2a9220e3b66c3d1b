import { useNavigation } from '@react-navigation/native';
import {
  DepartureInputDto,
  DepartureRangeDto,
  type StaffDepartureDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, NumberField, useLabelled } from '../../components/staff';
import {
  BLANK_RANGE,
  RangeForm,
  seatCounts,
  type Stock,
  StockDayForm,
  StockList,
  StockRangeForm,
} from '../../components/staff/stock';
import { Text } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useDtoForm } from '../../hooks/use-dto-form';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import {
  saveRange,
  staffDepartures,
  staffProductTitles,
} from '../../services/staff/staff-catalog-service';

type Sale = Omit<DepartureInputDto, 'date'>;

function SaleFields({
  control,
  takenHint,
}: {
  control: Control<Sale>;
  takenHint?: string;
}): ReactElement {
  const field = useLabelled(control, 'departure');
  return (
    <FieldRow narrow>
      <NumberField {...field('pricePerAdult')} />
      <NumberField {...field('pricePerChild')} />
      <NumberField {...field('seatsTotal')} hint={takenHint} />
    </FieldRow>
  );
}

function useDepartures(): Stock<StaffDepartureDto, Sale> {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const { productId } = useParams<'StaffDepartures'>();
  const product = useStaffRecord(staffProductTitles, productId).data;
  return {
    resource: staffDepartures,
    dayDto: DepartureInputDto,
    rangeDto: DepartureRangeDto,
    ownerField: { productId },
    ownerName: product && labels.product(product).title,
    words: {
      list: t('staff.departure.list'),
      day: t('staff.departure.title'),
      none: t('staff.departure.none'),
      noneHint: t('staff.departure.noneHint'),
    },
    blank: {
      pricePerAdult: undefined,
      pricePerChild: undefined,
      seatsTotal: undefined,
    },
    renderAmounts: (control, takenHint) => (
      <SaleFields control={control} takenHint={takenHint} />
    ),
    countsOf: seatCounts,
    subtitleOf: (departure) => labels.departure(departure).subtitle,
    rangeLinks: [
      {
        label: t('staff.reprice.title'),
        icon: 'currency-jpy',
        onPress: () => navigate('StaffReprice', { productId }),
      },
      {
        label: t('staff.stop.title'),
        icon: 'pause-circle-outline',
        onPress: () => navigate('StaffProductStop', { productId }),
      },
    ],
    linksOf: ({ id: departureId }) => [
      {
        label: t('staff.departure.bookings'),
        icon: 'account-group-outline',
        onPress: () => navigate('StaffBookings', { departureId }),
      },
    ],
    openDay: (id) => navigate('StaffDeparture', { productId, id }),
    openRange: () => navigate('StaffDepartureRange', { productId }),
  };
}

export function DeparturesScreen(): ReactElement {
  return <StockList stock={useDepartures()} />;
}

export function DepartureScreen(): ReactElement {
  return <StockDayForm stock={useDepartures()} />;
}

export function DepartureRangeScreen(): ReactElement {
  return <StockRangeForm stock={useDepartures()} />;
}

export function RepriceScreen(): ReactElement {
  const { t } = useTranslation();
  const { ownerField, ownerName } = useDepartures();
  const dtoForm = useDtoForm(DepartureRangeDto, {
    ...ownerField,
    ...BLANK_RANGE,
    overwrite: true,
  });
  const field = useLabelled(dtoForm.control, 'departure');
  return (
    <RangeForm
      title={t('staff.reprice.title')}
      subtitle={ownerName}
      dtoForm={dtoForm}
      send={async (range, headers) =>
        t('staff.reprice.done', {
          count: (await saveRange(staffDepartures, range, headers)).updated,
        })
      }
      submitLabel={() => t('staff.reprice.title')}
    >
      <FieldRow narrow>
        <NumberField {...field('pricePerAdult')} />
        <NumberField {...field('pricePerChild')} />
      </FieldRow>
      <Text variant="small" color="secondaryText">
        {t('staff.reprice.hint')}
      </Text>
    </RangeForm>
  );
}
