import { type LocalContactDto, localized } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import { useHandOff } from '../../hooks/trips/use-hand-off';
import { Card, Column, Icon, Row, Sheet, Text } from '../ui';
import { ActionTile } from './action-tile';

function Contact({ contact }: { contact: LocalContactDto }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { call } = useHandOff();
  const name = localized(contact, 'label', locale);
  const hours = localized(contact, 'hours', locale);
  return (
    <Card
      variant="outline"
      accessibilityLabel={`${t('trips.call', { name, phone: contact.phone })} ${hours}`}
      onPress={() => call(contact.phone)}
    >
      <Row>
        <Column grow gap="none">
          <Text bold>{name}</Text>
          <Text variant="heading" color="primary" tabular>
            {contact.phone}
          </Text>
          {hours ? (
            <Text variant="small" color="secondaryText">
              {hours}
            </Text>
          ) : null}
        </Column>
        <Icon name="phone" size={24} color="primary" />
      </Row>
    </Card>
  );
}

export function ContactsButton({
  contacts,
}: {
  contacts: LocalContactDto[];
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionTile
        icon="phone-outline"
        label={t('trips.contacts.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('trips.contacts.title')}
        onClose={() => setOpen(false)}
      >
        <Column>
          <Text variant="small" color="secondaryText">
            {t(
              contacts.length > 0
                ? 'trips.contacts.hint'
                : 'trips.contacts.none',
            )}
          </Text>
          {contacts.map((contact) => (
            <Contact key={contact.id} contact={contact} />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
