import { useNavigation } from '@react-navigation/native';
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
import { PriceBreakdown } from '../../booking/price-breakdown';
import { RoomList, useGuestName } from '../../booking/room-list';
import { Badge, Button, Column, DetailRow, Row, Section, Text } from '../../ui';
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
  const nameOf = useGuestName();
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
          {travellers.map(({ id, nameLatin, kind, birthDate }) => (
            <Entry
              key={id}
              title={nameOf({ nameLatin, kind })}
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

export function BookingChoices({ booking }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const { outboundLeg, returnLeg } = booking.options;
  return (
    <Section title={t('booking.steps.options')}>
      {[outboundLeg, returnLeg].map(
        (leg) =>
          leg && (
            <Column key={leg.direction} gap="xs">
              <Entry
                title={labels.leg(leg).title}
                subtitle={`${format.date(leg.date)} · ${labels.leg(leg).subtitle}`}
              />
              <Row wrap>
                {booking.cancelledLegs.includes(leg.direction) && (
                  <Badge
                    tone="danger"
                    label={t('staff.booking.legCancelled')}
                  />
                )}
                {!leg.replaced && (
                  <Button
                    compact
                    variant="outline"
                    icon="account-group-outline"
                    label={t('runs.openRun')}
                    onPress={() =>
                      navigate('StaffRun', { legId: leg.id, date: leg.date })
                    }
                  />
                )}
              </Row>
            </Column>
          ),
      )}
      <RoomList booking={booking} />
    </Section>
  );
}

export function BookingMoney({ booking }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { payments, refunds, feesYen } = booking;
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
      {refunds.map(
        ({ id, status, amountYen, reason, method, createdAt, completedAt }) => (
          <Entry
            key={id}
            title={t(`booking.refund.${status}`, {
              amount: format.yen(amountYen),
            })}
            subtitle={[
              t(`staff.refund.reason.${reason}`),
              t(`staff.refund.method.${method}`),
              format.dateTime(completedAt ?? createdAt),
            ].join(' · ')}
          />
        ),
      )}
      {feesYen > 0 && (
        <DetailRow
          label={t('staff.booking.feesKept')}
          value={format.yen(feesYen)}
        />
      )}
    </Section>
  );
}
