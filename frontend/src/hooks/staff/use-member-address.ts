import { isErasedAddress } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';

/** An erased member's stand-in address means nothing to an agent. */
export function useMemberAddress(email: string): string {
  const { t } = useTranslation();
  return isErasedAddress(email) ? t('account.erased') : email;
}
