import { Controller, Get, Req, Res } from '@nestjs/common';
import { ApiProduces, ApiTags } from '@nestjs/swagger';
import {
  APP_SCHEME,
  LOCALES,
  picturePath,
  type ArticleCardDto,
  type Locale,
} from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { renderPage, template } from '../common/pages/render-page';
import { Settings } from '../common/settings';
import { ArticlesService } from './articles.service';

const HERO_WIDTH = 960;

const WORDS: Record<Locale, Record<string, string>> = {
  en: {
    read: 'Read the article',
    openApp: 'Open in the app',
    gone: 'This article is not available',
    browse: 'Browse other articles',
  },
  ja: {
    read: '記事を読む',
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
    private readonly settings: Settings,
  ) {}

  /** The page behind a shared link: link previews read it, and it leads to the app or the web build. */
  @Get(':id/share')
  @ApiProduces('text/html')
  async share(
    @IdParam() id: string,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const article = await this.articles.card(id);
    if (article) {
      reply.send(this.pageOf(article));
      return;
    }
    const locale = (request.acceptsLanguages(...LOCALES) || 'en') as Locale;
    const words = WORDS[locale];
    const content = drawContent({ site: this.settings.agency.name, words });
    reply.status(404).send(renderPage({ title: words.gone, locale, content }));
  }

  private pageOf(article: ArticleCardDto): string {
    const { id, title, locale, hero } = article;
    const data = {
      article,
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
