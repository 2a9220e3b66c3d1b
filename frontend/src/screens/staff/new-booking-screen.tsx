import { StackActions, useNavigation } from '@react-navigation/native';
import {
  CreateStaffBookingDto,
  roomsTotal,
  type StaffBookingDto,
} from '@travel-booking/contract';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DepartureChoice } from '../../components/staff/bookings/departure-choice';
import { MemberFields } from '../../components/staff/bookings/member-fields';
import { OptionFields } from '../../components/staff/bookings/option-fields';
import {
  NO_TRAVELLER,
  PartyFields,
} from '../../components/staff/bookings/party-fields';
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
import { useStoreOrder } from '../../hooks/staff/use-store-order';
import { RequestError } from '../../services/request-error';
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
  infants: 0,
  travellers: [NO_TRAVELLER],
  options: {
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
  const departureId = useWatch({ control, name: 'departureId' });
  const order = useStoreOrder(form);
  const { offer, quote, rooms, roomOf } = order;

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
    typed: CreateStaffBookingDto,
    allowLeaving: () => void,
  ): Promise<void> => {
    if (!quote) throw offer.error ?? new RequestError('invalid_input');
    const { result: booking, isEarlier } = await sendOnce(
      {
        ...typed,
        rooms,
        travellers: typed.travellers.map((traveller, position) => ({
          ...traveller,
          room: roomOf[position],
        })),
        totalYen: quote.totalYen,
      },
      recordBooking,
    ).finally(() => {
      // A refusal may mean that a price or a seat count has moved.
      refreshAfterStaffWrite();
      void offer.refetch();
    });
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
      <PartyFields form={form} order={order} />
      {departureId ? (
        <QueryState query={offer}>
          {(data) => <OptionFields form={form} order={order} offer={data} />}
        </QueryState>
      ) : null}
      {quote && (
        <Column gap="xs">
          {quote.rooms.length > 1 &&
            quote.rooms.map((room, index) => (
              <DetailRow
                key={index}
                label={`${t('staff.newBooking.room', { number: index + 1 })} · ${format.party(room.adults, room.children, room.infants)}`}
                value={format.yen(roomsTotal([room]))}
              />
            ))}
          <DetailRow
            strong
            label={t('booking.price.total')}
            value={format.yen(quote.totalYen)}
          />
          <Text variant="small" color="secondaryText">
            {t('staff.newBooking.paymentHint')}
          </Text>
        </Column>
      )}
    </FormScreen>
  );
}
