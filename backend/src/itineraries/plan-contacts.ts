import { localized, type AccommodationDto } from '@travel-booking/contract';
import type { ContactDraft } from './drafts';

/** The number that reaches the police, by country. Agents add any other. */
const POLICE_NUMBERS: Record<string, string[]> = {
  '911': ['US', 'CA', 'GU', 'MP'],
  '112': ['AT', 'BE', 'DE', 'ES', 'FI', 'FR', 'IT', 'KR', 'NL', 'PT'],
  '999': ['GB', 'HK', 'SG'],
  '110': ['CN', 'TW'],
  '000': ['AU'],
  '111': ['NZ'],
};

/** The contacts that an overseas trip starts with. */
export function planContacts(
  country: string,
  lodging: Pick<AccommodationDto, 'name' | 'nameJa' | 'phone'> | null,
): ContactDraft[] {
  const contacts: ContactDraft[] = [];
  if (lodging) {
    const labelJa = localized(lodging, 'name', 'ja');
    contacts.push({
      label: lodging.name,
      labelJa,
      phone: lodging.phone,
      hours: '',
      hoursJa: null,
    });
  }
  const phone = Object.keys(POLICE_NUMBERS).find((number) =>
    POLICE_NUMBERS[number].includes(country),
  );
  if (phone) {
    contacts.push({
      label: 'Emergency (police)',
      labelJa: '緊急通報（警察）',
      phone,
      hours: '24 hours',
      hoursJa: '24時間',
    });
  }
  return contacts;
}
