import {
  dateOfTripDay,
  type ProductDto,
  todayInJapan,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { serverNow } from '../../../services/server-clock';
import { spacing } from '../../../styles';
import {
  type ChosenLegs,
  journeyOf,
  outlineDays,
  type OutlineEvent,
} from '../../../utils/search/trip-outline';
import {
  Column,
  Icon,
  type IconName,
  Row,
  Section,
  Text,
  Timeline,
} from '../../ui';
import { KIND_ICONS } from '../catalog-icons';
import { arrivalClock } from '../leg-times';

interface EventText {
  icon: IconName;
  title: string;
  detail: string;
}

function useEventText(product: ProductDto, event: OutlineEvent): EventText {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  switch (event.kind) {
    case 'leg': {
      const { leg } = event;
      const title = `${leg.departureTime} ${read(leg, 'fromName')} → ${arrivalClock(leg)} ${read(leg, 'toName')}`;
      return {
        icon: KIND_ICONS[leg.mode],
        title,
        detail: `${read(leg, 'serviceNumber')} · ${read(leg, 'travelClass')}`,
      };
    }
    case 'arrival': {
      const title = t('search.product.arrive', {
        time: event.leg.arrivalTime,
        place: read(event.leg, 'toName'),
      });
      return { icon: KIND_ICONS[event.leg.mode], title, detail: '' };
    }
    case 'item':
      return {
        icon: KIND_ICONS[event.item.kind],
        title: `${event.time} ${read(event.item, 'title')}`,
        detail: read(event.item, 'detail'),
      };
    default: {
      const hotel =
        event.kind === 'checkIn' && product.accommodation
          ? read(product.accommodation, 'name')
          : '';
      return {
        icon: KIND_ICONS.stay,
        title: t(`search.product.${event.kind}`, { time: event.time }),
        detail: hotel,
      };
    }
  }
}

function EventRow({
  product,
  event,
}: {
  product: ProductDto;
  event: OutlineEvent;
}): ReactElement {
  const { icon, title, detail } = useEventText(product, event);
  return (
    <Row align="flex-start" style={styles.event}>
      <Icon name={icon} size={18} color="primary" beside="small" />
      <Column grow gap="none">
        <Text variant="small">{title}</Text>
        {detail ? (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function OutlineTab({
  product,
  date,
  chosen,
}: {
  product: ProductDto;
  date: string | undefined;
  chosen: ChosenLegs | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const journey = journeyOf(
    product,
    date ?? todayInJapan(new Date(serverNow())),
    chosen,
  );
  const entries = outlineDays(product, journey).map((events, index) => {
    const heading = [
      t('search.product.day', { day: index + 1 }),
      date && format.date(dateOfTripDay(date, index + 1)),
    ];
    const content = (
      <>
        <Text bold>{heading.filter(Boolean).join(' · ')}</Text>
        {events.map((event, position) => (
          <EventRow key={position} product={product} event={event} />
        ))}
        {events.length === 0 && (
          <Text variant="small" color="secondaryText">
            {t('search.product.freeDay')}
          </Text>
        )}
      </>
    );
    return { key: String(index), content };
  });
  return (
    <>
      {product.description ? <Text>{read(product, 'description')}</Text> : null}
      <Section title={t('search.product.dayByDay')}>
        <Timeline entries={entries} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ event: { marginTop: spacing.xs } });
