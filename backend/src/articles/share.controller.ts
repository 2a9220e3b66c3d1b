import { Controller, Req, Res } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  escapeHtml,
  FORMATS,
  localized,
  picturePath,
  replaceChips,
  todayInJapan,
  type Locale,
} from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { template } from '../common/pages/render-page';
import {
  languageFor,
  sendSharePage,
  ShareRoute,
  type SharePage,
} from '../common/pages/share-page';
import { Settings } from '../common/settings';
import { ArticleCounts } from './article-counts';
import { ArticlesService, type ArticleText } from './articles.service';

const HERO_WIDTH = 960;

const WORDS: Record<Locale, Record<string, string>> = {
  en: {
    read: 'See trips and prices',
    inThisLanguage: 'Read in English',
    gone: 'This article is not available',
    browse: 'Browse other articles',
  },
  ja: {
    read: 'この記事の旅と料金を見る',
    inThisLanguage: '日本語で読む',
    gone: 'この記事は公開されていません',
    browse: 'ほかの記事を見る',
  },
};

const drawStyle = template(join(__dirname, 'share-style.hbs'));
const drawContent = template(join(__dirname, 'share.hbs'));

@ApiTags('articles')
@Access('public')
@Controller('articles')
export class ShareController {
  constructor(
    private readonly articles: ArticlesService,
    private readonly counts: ArticleCounts,
    private readonly settings: Settings,
  ) {}

  /** The page behind a shared link: the whole article with no script, in the browser's language if it has been translated. */
  @ShareRoute()
  async share(
    @IdParam() id: string,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const article = await this.articles.find(id, (languages) =>
      languageFor(request, languages),
    );
    // Link previews and crawlers don't send this, and browsers do.
    if (article && request.get('Sec-Fetch-Dest') === 'document')
      this.counts.add(article.id, 'reads', request.ip ?? '');
    const locale = article?.locale ?? languageFor(request);
    const { gone, browse } = WORDS[locale];
    sendSharePage(reply, {
      site: this.settings.agency.name,
      locale,
      ...(article
        ? this.pageOf(article)
        : { title: gone, next: { label: browse, path: 'articles' } }),
    });
  }

  private pageOf(article: ArticleText): Omit<SharePage, 'site' | 'locale'> {
    const { id, title, locale, hero, places, translation } = article;
    const chip = (destinationId: string, labelHtml: string): string =>
      `<a class="chip" href="/app/search?destinationId=${destinationId}" ping="/articles/${id}/count?of=chipTaps">${labelHtml}</a>`;
    const data = {
      article,
      date: FORMATS[locale].fullDate(
        todayInJapan(new Date(article.publishedAt)),
      ),
      chips: places.map((place) =>
        chip(place.id, escapeHtml(localized(place, 'name', locale))),
      ),
      body: replaceChips(article.body, chip),
      translated: translation && WORDS[translation.locale].inThisLanguage,
      heroPath: hero && picturePath(hero.id, HERO_WIDTH),
    };
    const { summary, publishedAt, heroImageUrl, heroAlt } = article;
    return {
      title,
      next: {
        label: WORDS[locale].read,
        path: `articles/${id}`,
        language: locale,
      },
      shared: {
        html: drawContent(data),
        head: drawStyle({}),
        preview: {
          type: 'article',
          url: this.articles.shareUrl(id),
          summary,
          publishedAt,
          image:
            hero && heroImageUrl
              ? { ...hero, url: heroImageUrl, alt: heroAlt }
              : undefined,
        },
      },
    };
  }
}
