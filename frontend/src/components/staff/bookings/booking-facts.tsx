import {
  ageOn,
  isErasedAddress,
  type StaffBookingDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useMemberAddress } from '../../../hooks/account/use-member-address';
import { useFormat } from '../../../hooks/use-format';
import { CancellationFigures } from '../../booking/cancellation-figures';
import { PriceBreakdown } from '../../booking/price-breakdown';
import { Column, Section, Text } from '../../ui';
import type { RecordLabel } from '../record-text';

interface FactsProps {
  booking: StaffBookingDto;
}

function Entry({ title, subtitle }: RecordLabel): ReactElement {
  return (
    <Column gap="none">
      <Text selectable>{title}</Text>
      {subtitle ? (
        <Text variant="small" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

export function BookingPeople({
  booking: { member, contact, travellers, departureDate },
}: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const address = useMemberAddress()(member.email);
  const names = [member.nameLocal, member.nameLatin, member.phone]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Section title={t('staff.booking.member')}>
        <Entry
          title={address}
          subtitle={
            member.signedUp || isErasedAddress(member.email)
              ? names
              : t('staff.booking.notSignedUp')
          }
        />
        {contact && (
          <Entry
            title={[contact.phone, contact.email].filter(Boolean).join(' · ')}
            subtitle={t('staff.booking.contact')}
          />
        )}
      </Section>
      {travellers.length > 0 && (
        <Section title={t('booking.steps.names')}>
          {travellers.map(({ id, nameLatin, birthDate }) => (
            <Entry
              key={id}
              title={nameLatin}
              subtitle={t('booking.names.born', {
                date: format.birthDate(birthDate),
                age: ageOn(birthDate, departureDate),
              })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function BookingChoices({
  booking: { options },
}: FactsProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const {
    outboundLeg,
    returnLeg,
    roomPlan,
    seatPreference,
    request,
    arrivalTime,
  } = options;
  return (
    <Section title={t('booking.steps.options')}>
      {outboundLeg && <Entry {...labels.leg(outboundLeg)} />}
      {returnLeg && <Entry {...labels.leg(returnLeg)} />}
      {roomPlan && <Entry {...labels.roomPlan(roomPlan)} />}
      {seatPreference !== 'none' && (
        <Entry
          title={t(`booking.seats.${seatPreference}`)}
          subtitle={t('booking.options.seatPreference')}
        />
      )}
      {arrivalTime && (
        <Entry title={arrivalTime} subtitle={t('staff.booking.arrivalTime')} />
      )}
      {request ? (
        <Entry title={request} subtitle={t('booking.options.wishes')} />
      ) : null}
    </Section>
  );
}

export function BookingMoney({ booking }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { payments, refunds, cancellation } = booking;
  return (
    <Section title={t('staff.booking.money')}>
      <PriceBreakdown booking={booking} />
      {payments.map(
        ({
          id,
          status,
          method,
          amountYen,
          refundedYen,
          paidAt,
          gatewayRef,
        }) => (
          <Entry
            key={id}
            title={`${format.yen(amountYen)} · ${refundedYen > 0 ? t('staff.booking.paidAndReturned', { amount: format.yen(refundedYen) }) : t(`staff.booking.payment.${status}`)}`}
            subtitle={[
              t(`staff.booking.method.${method}`),
              paidAt && format.dateTime(paidAt),
              gatewayRef,
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ),
      )}
      {cancellation && !cancellation.neverPaid && (
        <CancellationFigures {...cancellation} />
      )}
      {refunds.map(({ id, status, amountYen, reason }) => (
        <Entry
          key={id}
          subtitle={t(`staff.refund.reason.${reason}`)}
          title={t(`booking.refund.${status}`, {
            amount: format.yen(amountYen),
          })}
        />
      ))}
    </Section>
  );
}
