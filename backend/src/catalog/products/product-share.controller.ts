import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiProduces, ApiQuery } from '@nestjs/swagger';
import {
  APP_SCHEME,
  localized,
  LOCALES,
  picturePath,
  type Locale,
  type ProductDto,
} from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { Access } from '../../common/access';
import { IdParam } from '../../common/input';
import { renderPage, template } from '../../common/pages/render-page';
import { Settings } from '../../common/settings';
import { PublicReads } from '../public-reads';
import { ProductsService } from './products.service';

const COVER_WIDTH = 960;

const WORDS: Record<Locale, Record<string, string>> = {
  en: {
    see: 'See dates and prices',
    openApp: 'Open in the app',
    gone: 'This trip is no longer on sale',
    browse: 'Find another trip',
  },
  ja: {
    see: '出発日と料金を見る',
    openApp: 'アプリで開く',
    gone: 'この商品は販売を終了しました',
    browse: 'ほかの旅を探す',
  },
};

const drawHead = template(join(__dirname, 'share-head.hbs'));
const drawContent = template(join(__dirname, 'share.hbs'));

@Controller('products')
@Access('public')
export class ProductShareController {
  constructor(
    private readonly products: ProductsService,
    private readonly reads: PublicReads,
    private readonly settings: Settings,
  ) {}

  /** The page behind a shared link, with a preview for chat apps. It names no price, which would go stale there. */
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
    const locale =
      LOCALES.find((known) => known === language) ??
      ((request.acceptsLanguages(...LOCALES) || 'en') as Locale);
    const product = await this.reads.short(() => this.products.find(id));
    const words = WORDS[locale];
    const frame = { site: this.settings.agency.name, words };
    reply.vary('Accept-Language');
    if (!product?.published) {
      reply.status(404).send(
        renderPage({
          title: words.gone,
          locale,
          content: drawContent(frame),
        }),
      );
      return;
    }
    const page = { ...frame, ...this.describe(product, locale) };
    reply.send(
      renderPage({
        title: page.title,
        locale,
        head: drawHead(page),
        content: drawContent(page),
      }),
    );
  }

  private describe(
    product: ProductDto,
    locale: Locale,
  ): { title: string } & Record<string, unknown> {
    const { id, destination, accommodation: inn } = product;
    const { publicUrl } = this.settings;
    const coverId =
      product.pictureIds[0] ?? inn?.pictureId ?? destination.pictureId;
    const facts = [
      localized(destination, 'name', locale),
      inn && localized(inn, 'name', locale),
      inn && localized(inn, 'access', locale),
    ];
    const texts = [
      inn && localized(inn, 'description', locale),
      localized(product, 'description', locale),
    ];
    return {
      title: localized(product, 'title', locale),
      summary: facts.filter(Boolean).join(' · '),
      paragraphs: texts.join('\n').split('\n').filter(Boolean),
      coverUrl: coverId && publicUrl + picturePath(coverId, COVER_WIDTH),
      shareUrl: `${publicUrl}/products/${id}/share?language=${locale}`,
      productPath: `products/${id}`,
      appScheme: APP_SCHEME,
    };
  }
}
