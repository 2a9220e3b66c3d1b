import { applyDecorators, Get } from '@nestjs/common';
import { ApiProduces, ApiQuery } from '@nestjs/swagger';
import { APP_SCHEME, LOCALES, type Locale } from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { renderPage, template } from './render-page';

const OPEN_APP: Record<Locale, string> = {
  en: 'Open in the app',
  ja: 'アプリで開く',
};

const drawHead = template(join(__dirname, 'share-head.hbs'));
const drawContent = template(join(__dirname, 'share.hbs'));

/** What chat apps show of a link. */
export interface LinkPreview {
  type: 'article' | 'website';
  url: string;
  summary: string | null;
  publishedAt?: string;
  image?: { url: string; width?: number; height?: number; alt?: string | null };
}

export interface SharePage {
  site: string;
  title: string;
  locale: Locale;
  /** The button that leads on, to a path below `/app/`. */
  next: { label: string; path: string; language?: Locale };
  /** Left out when the link leads to nothing any more. */
  shared?: { preview: LinkPreview; html: string; head?: string };
}

/** `language` is no DTO, which would refuse the parameters that other apps add to a shared link. */
export const ShareRoute = (): MethodDecorator =>
  applyDecorators(
    Get(':id/share'),
    ApiQuery({ name: 'language', enum: [...LOCALES], required: false }),
    ApiProduces('text/html'),
  );

/** The language that the link names, or else the browser's, or else the first. */
export function languageFor(
  request: Request,
  languages: readonly Locale[] = LOCALES,
): Locale {
  const accepted = request.acceptsLanguages(...languages);
  return (
    languages.find((known) => known === request.query.language) ??
    languages.find((known) => known === accepted) ??
    languages[0]
  );
}

export function sendSharePage(reply: Response, page: SharePage): void {
  const { title, locale, next, shared } = page;
  const app = { label: OPEN_APP[locale], url: `${APP_SCHEME}://${next.path}` };
  reply
    .vary('Accept-Language')
    .status(shared ? 200 : 404)
    .send(
      renderPage({
        title,
        locale,
        head: shared && drawHead({ ...page, ...shared }),
        content: drawContent({ ...page, app }),
      }),
    );
}
