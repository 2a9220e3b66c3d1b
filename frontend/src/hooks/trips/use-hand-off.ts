import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/device/clipboard';
import { openLink } from '../../services/device/outside-apps';
import { showToast } from '../../stores/toast.store';

interface HandOff {
  open: (url: string) => void;
  call: (phone: string) => void;
  copy: (text: string) => void;
}

/** Passes something to the device, and says so when the device won't take it. */
export function useHandOff(): HandOff {
  const { t } = useTranslation();
  const open = (url: string): void =>
    void openLink(url).catch(() => showToast(t('trips.cannotOpen')));
  return {
    open,
    call: (phone) => open(`tel:${phone.replace(/[^\d+]/g, '')}`),
    copy: (text) =>
      void copyText(text).then((copied) =>
        showToast(t(copied ? 'common.copied' : 'trips.cannotCopy')),
      ),
  };
}
