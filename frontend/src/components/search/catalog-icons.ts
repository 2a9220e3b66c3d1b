import type {
  Facility,
  OutlineKind,
  ProductType,
} from '@travel-booking/contract';
import type { IconName } from '../ui';

export const TYPE_ICONS: Record<ProductType, IconName> = {
  stay: 'bed-outline',
  stay_rail: 'train',
  stay_flight: 'airplane',
  stay_car: 'car-outline',
  tour: 'map-outline',
  flight: 'airplane',
  hotel: 'bed-outline',
  flight_hotel: 'bag-suitcase-outline',
  escorted_tour: 'flag-outline',
};

export const KIND_ICONS: Record<OutlineKind, IconName> = {
  flight: 'airplane',
  rail: 'train',
  car: 'car-outline',
  stay: 'bed-outline',
  activity: 'walk',
  transfer: 'bus',
};

export const FACILITY_ICONS: Record<Facility, IconName> = {
  hot_spring: 'hot-tub',
  open_air_bath: 'weather-night',
  public_bath: 'bathtub-outline',
  pool: 'pool',
  beach: 'beach',
  spa: 'spa-outline',
  gym: 'dumbbell',
  restaurant: 'silverware-fork-knife',
  near_station: 'train',
  shuttle: 'bus',
  parking: 'parking',
  wifi: 'wifi',
  laundry: 'washing-machine',
  family_friendly: 'human-male-child',
  accessible: 'wheelchair-accessibility',
  non_smoking: 'smoking-off',
};
