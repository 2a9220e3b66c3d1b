import { type ArticleDto, LOCALES } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlePage } from '../../components/articles/article-page';
import { IconButton } from '../../components/ui';
import { useArticle } from '../../hooks/articles/use-article';
import { useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { shareLink } from '../../services/device/share-link';
import { showToast } from '../../stores/toast.store';

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { articleId, language } = useParams<'Article'>();
  const article = useArticle(
    articleId,
    LOCALES.find((known) => known === language) ?? locale,
  );
  const { data, card, isSavedCopy } = article;

  const share = async ({ title, shareUrl }: ArticleDto): Promise<void> => {
    const outcome = await shareLink(title, shareUrl);
    if (outcome === 'copied') showToast(t('articles.linkCopied'));
    if (outcome === 'refused') showToast(t('common.errors.unknown'));
  };

  return (
    <ArticlePage
      query={article}
      card={card}
      isSavedCopy={isSavedCopy}
      actions={
        data && (
          <IconButton
            variant="floating"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => void share(data)}
          />
        )
      }
    />
  );
}
