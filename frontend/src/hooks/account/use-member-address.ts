import { isErasedAddress } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';

/** A member's address as staff read it: an erased member has none. */
export function useMemberAddress(): (email: string) => string {
  const { t } = useTranslation();
  return (email) => (isErasedAddress(email) ? t('account.erased') : email);
}
