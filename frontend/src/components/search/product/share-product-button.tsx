import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/use-format';
import { serverUrl } from '../../../services/device/server-address';
import { shareLink } from '../../../services/device/share-link';
import { showToast } from '../../../stores/toast.store';
import { IconButton } from '../../ui';

/** The link is the server's own page, which gives a chat app its preview. */
export function ShareProductButton({
  productId,
  title,
}: {
  productId: string;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const share = async (): Promise<void> => {
    const outcome = await shareLink(
      title,
      `${serverUrl}/products/${productId}/share?language=${locale}`,
    );
    if (outcome === 'copied') showToast(t('articles.linkCopied'));
    if (outcome === 'refused') showToast(t('common.errors.unknown'));
  };
  return (
    <IconButton
      variant="floating"
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => void share()}
    />
  );
}
