import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  CreateStaffBookingDto,
  partyTotal,
  type StaffBookingDto,
  unitPrices,
} from '@travel-booking/contract';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DepartureChoice } from '../../components/staff/bookings/departure-choice';
import {
  MemberFields,
  NO_TRAVELLER,
  OptionFields,
  PartyFields,
  pickedChoices,
} from '../../components/staff/bookings/order-fields';
import {
  Column,
  confirm,
  DetailRow,
  FormScreen,
  QueryState,
  Section,
  Text,
} from '../../components/ui';
import { useDtoForm } from '../../hooks/use-dto-form';
import { useFormat } from '../../hooks/use-format';
import { useSendOnce } from '../../hooks/staff/use-send-once';
import {
  refreshAfterStaffWrite,
  rememberRecord,
} from '../../hooks/staff/use-staff-records';
import { fetchDepartureOffer } from '../../services/search/catalog-service';
import {
  recordBooking,
  staffBookings,
} from '../../services/staff/staff-bookings-service';
import { showToast } from '../../stores/toast.store';

const BLANK: CreateStaffBookingDto = {
  email: '',
  channel: 'store',
  departureId: '',
  adults: 1,
  children: 0,
  travellers: [NO_TRAVELLER],
  options: {
    outboundLegId: '',
    returnLegId: '',
    roomPlanId: '',
    seatPreference: 'none',
    request: '',
  },
};

export function NewBookingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const sendOnce = useSendOnce();
  const dtoForm = useDtoForm(CreateStaffBookingDto, BLANK);
  const { form, control } = dtoForm;
  const [departureId, adults, children, options] = useWatch({
    control,
    name: ['departureId', 'adults', 'children', 'options'],
  });
  const offer = useQuery({
    queryKey: ['staff', 'offers', departureId],
    queryFn: departureId ? () => fetchDepartureOffer(departureId) : skipToken,
  });
  const totalYen =
    offer.data &&
    partyTotal(
      unitPrices(offer.data.departure, pickedChoices(offer.data, options)),
      { adults, children },
    );

  const askToOpenEarlier = (booking: StaffBookingDto): Promise<boolean> =>
    confirm({
      title: t('staff.newBooking.earlier.title'),
      message: t('staff.newBooking.earlier.message', {
        number: booking.number,
        name: booking.travellers[0]?.nameLatin,
        total: format.yen(booking.totalYen),
      }),
      confirmLabel: t('staff.newBooking.earlier.open'),
      cancelLabel: t('staff.newBooking.earlier.another'),
    });

  const save = async (
    order: CreateStaffBookingDto,
    allowLeaving: () => void,
  ): Promise<void> => {
    // A refusal may mean that a price or a seat count has moved.
    const { result: booking, isEarlier } = await sendOnce(
      { ...order, totalYen },
      recordBooking,
    ).finally(refreshAfterStaffWrite);
    rememberRecord(staffBookings, booking);
    if (!isEarlier) showToast(t('staff.newBooking.done'));
    else if (!(await askToOpenEarlier(booking))) return;
    allowLeaving();
    navigation.dispatch(
      StackActions.replace('StaffBooking', { bookingId: booking.id }),
    );
  };

  return (
    <FormScreen
      title={t('staff.newBooking.title')}
      dtoForm={dtoForm}
      onSubmit={save}
      submitLabel={t('staff.newBooking.confirm')}
    >
      <MemberFields form={form} />
      <Section title={t('staff.newBooking.trip')}>
        <DepartureChoice form={form} />
      </Section>
      <PartyFields form={form} />
      {departureId ? (
        <QueryState query={offer}>
          {(data) => <OptionFields form={form} offer={data} />}
        </QueryState>
      ) : null}
      {totalYen !== undefined && (
        <Column gap="xs">
          <DetailRow
            strong
            label={t('booking.price.total')}
            value={format.yen(totalYen)}
          />
          <Text variant="small" color="secondaryText">
            {t('staff.newBooking.paymentHint')}
          </Text>
        </Column>
      )}
    </FormScreen>
  );
}
