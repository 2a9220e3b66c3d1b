import type { OutlineKind } from '@travel-booking/contract';
import type { IconName } from '../ui';

export const KIND_ICONS: Record<OutlineKind, IconName> = {
  flight: 'airplane',
  rail: 'train',
  car: 'car-outline',
  stay: 'bed-outline',
  activity: 'map-marker-outline',
  transfer: 'bus',
};
