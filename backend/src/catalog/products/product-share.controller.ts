import { Controller, Req, Res } from '@nestjs/common';
import {
  localized,
  picturePath,
  type Locale,
  type ProductDto,
} from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { join } from 'node:path';
import { Access } from '../../common/access';
import { IdParam } from '../../common/input';
import { template } from '../../common/pages/render-page';
import {
  languageFor,
  sendSharePage,
  ShareRoute,
  type SharePage,
} from '../../common/pages/share-page';
import { Settings } from '../../common/settings';
import { PublicReads } from '../../database/public-reads';
import { ProductsService } from './products.service';

const COVER_WIDTH = 960;

const WORDS: Record<Locale, Record<string, string>> = {
  en: {
    see: 'See dates and prices',
    gone: 'This trip is no longer on sale',
    browse: 'Find another trip',
  },
  ja: {
    see: '出発日と料金を見る',
    gone: 'この商品は販売を終了しました',
    browse: 'ほかの旅を探す',
  },
};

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
  @ShareRoute()
  async share(
    @IdParam() id: string,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const locale = languageFor(request);
    const product = await this.reads.short(() => this.products.find(id));
    const { gone, browse } = WORDS[locale];
    sendSharePage(reply, {
      site: this.settings.agency.name,
      locale,
      ...(product?.published
        ? this.pageOf(product, locale)
        : { title: gone, next: { label: browse, path: 'search' } }),
    });
  }

  private pageOf(
    product: ProductDto,
    locale: Locale,
  ): Omit<SharePage, 'site' | 'locale'> {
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
    const title = localized(product, 'title', locale);
    const summary = facts.filter(Boolean).join(' · ');
    const paragraphs = texts.join('\n').split('\n').filter(Boolean);
    const coverUrl = coverId && publicUrl + picturePath(coverId, COVER_WIDTH);
    return {
      title,
      next: { label: WORDS[locale].see, path: `products/${id}` },
      shared: {
        html: drawContent({ title, summary, paragraphs, coverUrl }),
        preview: {
          type: 'website',
          url: `${publicUrl}/products/${id}/share?language=${locale}`,
          summary,
          image: coverUrl ? { url: coverUrl } : undefined,
        },
      },
    };
  }
}
