import {
  type MouseEvent,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { ARTICLE_CSS, ARTICLE_WEB_FONT_SIZE } from '../../styles/article-css';
import type { ArticleTextProps } from './article-text-props';

/** A browser needs no web view. The page's content policy bars inline scripts and other hosts. */
export function ArticleText({
  html,
  locale,
  pictures,
  onChip,
  onLink,
  onLaidOut,
}: ArticleTextProps): ReactElement {
  const root = useRef<HTMLDivElement>(null);
  // React rewrites the markup whenever this object changes.
  const markup = useMemo(() => ({ __html: html }), [html]);

  useLayoutEffect(onLaidOut, [onLaidOut]);
  useEffect(() => {
    for (const image of root.current?.querySelectorAll('img') ?? []) {
      const loaded = pictures[image.dataset.picture ?? ''];
      if (loaded && image.src !== loaded) image.src = loaded;
    }
  }, [html, pictures]);

  const follow = (event: MouseEvent): void => {
    const target = (event.target as Element).closest<HTMLElement>('button, a');
    if (!target) return;
    event.preventDefault();
    if (target.dataset.destination) onChip(target.dataset.destination);
    else onLink(target.getAttribute('href') ?? '');
  };

  return (
    <>
      <style>{ARTICLE_CSS}</style>
      <div
        ref={root}
        lang={locale}
        className="article-body"
        style={{ fontSize: ARTICLE_WEB_FONT_SIZE }}
        onClick={follow}
        dangerouslySetInnerHTML={markup}
      />
    </>
  );
}
