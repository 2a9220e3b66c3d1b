import type { ArticleCardDto } from '@travel-booking/contract';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Picture, PictureHeader } from '../ui';
import { useByline } from './article-cards';

const HEIGHT = 340;

interface ArticleHeaderProps {
  article: ArticleCardDto;
  /** The saved cover, which lies over the fetched one when there is no network. */
  savedHero?: string;
  actions?: ReactNode;
}

export function ArticleHeader({
  article,
  savedHero,
  actions,
}: ArticleHeaderProps): ReactElement {
  const byline = useByline();
  return (
    <PictureHeader
      title={article.title}
      subtitle={byline(article)}
      height={HEIGHT}
      actions={actions}
      background={
        <>
          <Picture
            picture={article.hero}
            alt={article.heroAlt}
            style={StyleSheet.absoluteFill}
          />
          {savedHero ? (
            <Image
              source={savedHero}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </>
      }
    />
  );
}
