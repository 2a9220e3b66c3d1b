import { useNavigation } from '@react-navigation/native';
import {
  DepartureInputDto,
  DepartureRangeDto,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldRow,
  NEW_RECORD,
  RecordForm,
  RecordRow,
} from '../../components/staff';
import { DatedList } from '../../components/staff/catalog/dated-list';
import { Links } from '../../components/staff/links';
import { RangeForm } from '../../components/staff/catalog/range-form';
import { StockLeft } from '../../components/staff/stock-left';
import { DateField, Text, TextField } from '../../components/ui';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/use-staff-records';
import {
  staffDepartures,
  staffProductTitles,
} from '../../services/staff-catalog-service';

type Sale = Pick<
  DepartureInputDto,
  'pricePerAdult' | 'pricePerChild' | 'seatsTotal'
>;

const BLANK_SALE = {
  pricePerAdult: undefined,
  pricePerChild: undefined,
  seatsTotal: undefined,
};

function useProductTitle(productId: string): string | undefined {
  const locale = useLocale();
  const product = useStaffRecord(staffProductTitles, productId).data;
  return product && localized(product, 'title', locale);
}

function SaleFields<Values extends Sale>({
  control,
  seatsHint,
}: {
  control: Control<Values>;
  seatsHint?: string;
}): ReactElement {
  const { t } = useTranslation();
  const field = (name: keyof Sale, hint?: string): ReactElement => (
    <TextField
      control={control}
      name={name as FieldPath<Values>}
      label={t(`staff.departure.${name}`)}
      hint={hint}
      inputMode="numeric"
    />
  );
  return (
    <FieldRow narrow>
      {field('pricePerAdult')}
      {field('pricePerChild')}
      {field('seatsTotal', seatsHint)}
    </FieldRow>
  );
}

export function DeparturesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { productId } = useParams<'StaffDepartures'>();
  const open = (id: string): void =>
    navigation.navigate('StaffDeparture', { productId, id });
  return (
    <DatedList
      title={t('staff.departure.list')}
      owner={useProductTitle(productId)}
      source={staffDepartures}
      params={{ productId }}
      onAddRange={() =>
        navigation.navigate('StaffDepartureRange', { productId })
      }
      onAddDay={() => open(NEW_RECORD)}
      empty={{
        icon: 'calendar-month-outline',
        title: t('staff.departure.none'),
        message: t('staff.departure.noneHint'),
      }}
      renderItem={(departure) => (
        <RecordRow
          title={format.fullDate(departure.date)}
          subtitle={t('staff.departure.prices', {
            adult: format.yen(departure.pricePerAdult),
            child: format.yen(departure.pricePerChild),
          })}
          trailing={
            <StockLeft
              total={departure.seatsTotal}
              held={departure.seatsHeld}
              sold={departure.seatsSold}
            />
          }
          onPress={() => open(departure.id)}
        />
      )}
    />
  );
}

export function DepartureScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { productId, id } = useParams<'StaffDeparture'>();
  const owner = useProductTitle(productId);
  return (
    <RecordForm
      title={t('staff.departure.title')}
      id={id}
      resource={staffDepartures}
      dto={DepartureInputDto}
      blank={{ productId, date: '', ...BLANK_SALE }}
    >
      {({ control, record }) => (
        <>
          <Text color="secondaryText">{owner}</Text>
          {record ? (
            <Text variant="heading">{format.fullDate(record.date)}</Text>
          ) : (
            <DateField
              control={control}
              name="date"
              label={t('staff.field.date')}
            />
          )}
          <SaleFields
            control={control}
            seatsHint={
              record &&
              t('staff.stock.taken', {
                held: record.seatsHeld,
                sold: record.seatsSold,
              })
            }
          />
          {record && (
            <Links
              links={[
                {
                  label: t('staff.departure.bookings'),
                  icon: 'account-group-outline',
                  onPress: () =>
                    navigation.navigate('StaffBookings', {
                      departureId: record.id,
                    }),
                },
              ]}
            />
          )}
        </>
      )}
    </RecordForm>
  );
}

export function DepartureRangeScreen(): ReactElement {
  const { productId } = useParams<'StaffDepartureRange'>();
  return (
    <RangeForm
      owner={useProductTitle(productId)}
      stock={staffDepartures}
      dto={DepartureRangeDto}
      blank={{ productId, ...BLANK_SALE }}
    >
      {(control) => <SaleFields control={control} />}
    </RangeForm>
  );
}
