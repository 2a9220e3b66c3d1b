import { localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import { useHandOff } from '../../hooks/use-hand-off';
import { Card, Column, Icon, Row, Section, Text } from '../ui';
import type { TripPanelProps } from './trip-panel';

export function ContactList({ trip }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { call } = useHandOff();
  return (
    <Section
      title={t('trips.contacts.title')}
      hint={t(
        trip.contacts.length > 0
          ? 'trips.contacts.hint'
          : 'trips.contacts.none',
      )}
    >
      {trip.contacts.map((contact) => {
        const name = localized(contact, 'label', locale);
        const hours = localized(contact, 'hours', locale);
        return (
          <Card
            key={contact.id}
            variant="outline"
            accessibilityLabel={`${t('trips.call', { name, phone: contact.phone })}, ${hours}`}
            onPress={() => call(contact.phone)}
          >
            <Row>
              <Column grow gap="none">
                <Text bold>{name}</Text>
                <Text variant="heading" color="primary" tabular>
                  {contact.phone}
                </Text>
                <Text variant="small" color="secondaryText">
                  {hours}
                </Text>
              </Column>
              <Icon name="phone" size={24} color="primary" />
            </Row>
          </Card>
        );
      })}
    </Section>
  );
}
