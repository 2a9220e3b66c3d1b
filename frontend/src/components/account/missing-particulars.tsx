import type { AgencyLegalDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgency } from '../../hooks/use-agency';
import { Banner, Text } from '../ui';

const SETTINGS: [keyof AgencyLegalDto, string][] = [
  ['registrationNumber', 'AGENCY_REGISTRATION_NUMBER'],
  ['address', 'AGENCY_ADDRESS'],
  ['phone', 'AGENCY_PHONE'],
  ['travelManager', 'AGENCY_TRAVEL_MANAGER'],
  ['termsUrl', 'AGENCY_TERMS_URL'],
  ['privacyUrl', 'AGENCY_PRIVACY_URL'],
];

/** Tells staff what the agency's public page and statements of terms lack, and which setting gives it. */
export function MissingParticulars(): ReactElement | null {
  const { t } = useTranslation();
  // An answer that an earlier release saved has no `legal`.
  const legal = useAgency().data?.legal;
  const missing = SETTINGS.filter(([field]) => legal?.[field] === null);
  if (missing.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('account.legal.missing')}
      message={t('account.legal.missingHint')}
    >
      {missing.map(([field, setting]) => (
        <Text key={field} variant="small" selectable>
          {t(`account.legal.${field}`)} · {setting}
        </Text>
      ))}
    </Banner>
  );
}
