import {
  type LegDto,
  localized,
  type StaffAccommodationDto,
  type StaffDepartureDto,
  type StaffDestinationDto,
  type StaffRoomPlanDto,
} from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';
import type { ProductTitle } from '../../services/staff/staff-catalog-service';
import { useFormat, useLocale } from '../use-format';

interface Label {
  title: string;
  subtitle?: string;
}

export interface CatalogLabels {
  named: (record: { name: string; nameJa: string | null }) => Label;
  destination: (destination: StaffDestinationDto) => Label;
  accommodation: (accommodation: StaffAccommodationDto) => Label;
  roomPlan: (
    plan: Pick<StaffRoomPlanDto, 'name' | 'nameJa' | 'meals' | 'sleeps'>,
  ) => Label;
  leg: (leg: Omit<LegDto, 'id'>) => Label;
  product: (product: ProductTitle) => Label;
  departure: (departure: StaffDepartureDto) => Label;
}

/** Adds a record's short code, where staff look it up. */
export function withCode(
  { title, subtitle }: Label,
  { code }: { code: string },
): Label {
  return { title, subtitle: `${code} · ${subtitle}` };
}

/** How each kind of record reads in the console's lists and pickers. */
export function useCatalogLabels(): CatalogLabels {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const named: CatalogLabels['named'] = (record) => ({
    title: localized(record, 'name', locale),
  });
  return {
    named,
    destination: (place) => ({
      ...named(place),
      subtitle: [locale === 'ja' ? place.name : place.nameJa, ...place.aliases]
        .filter(Boolean)
        .join(' · '),
    }),
    accommodation: (house) => ({
      ...named(house),
      subtitle: localized(house, 'address', locale),
    }),
    roomPlan: (plan) => ({
      ...named(plan),
      subtitle: `${t(`search.meals.${plan.meals}`)} · ${t('staff.roomPlan.sleepsCount', { people: plan.sleeps })}`,
    }),
    leg: (leg) => {
      const days = leg.arrivalDayOffset
        ? ` (${leg.arrivalDayOffset > 0 ? '+' : '−'}${Math.abs(leg.arrivalDayOffset)})`
        : '';
      return {
        title: `${localized(leg, 'serviceNumber', locale)} · ${localized(leg, 'travelClass', locale)}`,
        subtitle: `${localized(leg, 'fromName', locale)} ${leg.departureTime} → ${localized(leg, 'toName', locale)} ${leg.arrivalTime}${days}`,
      };
    },
    departure: ({ date, pricePerAdult, pricePerChild }) => ({
      title: format.fullDate(date),
      subtitle: t('staff.departure.prices', {
        adult: format.yen(pricePerAdult),
        child: format.yen(pricePerChild),
      }),
    }),
    product: (product) => ({
      title: localized(product, 'title', locale),
      subtitle: `${t(`common.productTypes.${product.type}`)} · ${format.nights(product.nights)}`,
    }),
  };
}
