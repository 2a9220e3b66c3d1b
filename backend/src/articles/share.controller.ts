import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiProduces, ApiQuery, ApiTags } from '@nestjs/swagger';
import {
  APP_SCHEME,
  escapeHtml,
  FORMATS,
  localized,
  LOCALES,
  picturePath,
  replaceChips,
  todayInJapan,
  type Locale,
} from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { renderPage, template } from '../common/pages/render-page';
import { Settings } from '../common/settings';
import { ArticleCounts } from './article-counts';
import { ArticlesService, type ArticleText } from './articles.service';

const HERO_WIDTH = 960;

const WORDS: Record<Locale, Record<string, string>> = {
  en: {
    read: 'See trips and prices',
    openApp: 'Open in the app',
    inThisLanguage: 'Read in English',
    gone: 'This article is not available',
    browse: 'Browse other articles',
  },
  ja: {
    read: 'この記事の旅と料金を見る',
    inThisLanguage: '日本語で読む',
    openApp: 'アプリで開く',
    gone: 'この記事は公開されていません',
    browse: 'ほかの記事を見る',
  },
};

const drawHead = template(join(__dirname, 'share-head.hbs'));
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
  @Get(':id/share')
  // Not a DTO, which would refuse the parameters that other apps add to a shared link.
  @ApiQuery({ name: 'language', enum: [...LOCALES], required: false })
  @ApiProduces('text/html')
  async share(
    @IdParam() id: string,
    @Query('language') language: unknown,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const article = await this.articles.find(
      id,
      (languages) =>
        languages.find((known) => known === language) ??
        request.acceptsLanguages(...languages),
    );
    reply.vary('Accept-Language');
    if (article) {
      // Link previews and crawlers don't send this, and browsers do.
      if (request.get('Sec-Fetch-Dest') === 'document')
        this.counts.add(article.id, 'reads');
      reply.send(this.pageOf(article));
      return;
    }
    const locale = (request.acceptsLanguages(...LOCALES) || 'en') as Locale;
    const words = WORDS[locale];
    const content = drawContent({ site: this.settings.agency.name, words });
    reply.status(404).send(renderPage({ title: words.gone, locale, content }));
  }

  private pageOf(article: ArticleText): string {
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
      site: this.settings.agency.name,
      words: WORDS[locale],
      shareUrl: this.articles.shareUrl(id),
      appUrl: `${APP_SCHEME}://articles/${id}`,
      heroPath: hero && picturePath(hero.id, HERO_WIDTH),
    };
    return renderPage({
      title,
      locale,
      head: drawHead(data),
      content: drawContent(data),
    });
  }
}
