import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces, ApiTags } from '@nestjs/swagger';
import { PICTURE_WIDTHS } from '@travel-booking/contract';
import type { Response } from 'express';
import { Access } from '../common/access';
import { notFound } from '../common/api-error';
import { IdParam } from '../common/input';
import { PicturesService } from './pictures.service';

const LASTING_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  // The phone's editor and link previews show pictures from another origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@ApiTags('pictures')
@Access('public')
@Controller('pictures')
export class PicturesController {
  constructor(private readonly pictures: PicturesService) {}

  /** The picture at full size as JPEG, which every link preview can read. */
  @Get(':id')
  @ApiProduces('image/jpeg')
  async full(@IdParam() id: string, @Res() reply: Response): Promise<void> {
    const jpeg = await this.pictures.jpeg(id);
    reply.set(LASTING_HEADERS).type('jpeg').end(jpeg);
  }

  /** The picture as WebP, 320, 640, 960, 1280 or 1920 pixels wide. */
  @Get(':id/:width')
  @ApiProduces('image/webp')
  async sized(
    @IdParam() id: string,
    @Param('width') asked: string,
    @Res() reply: Response,
  ): Promise<void> {
    const width = PICTURE_WIDTHS.find((served) => String(served) === asked);
    if (!width) throw notFound('picture width');
    const webp = await this.pictures.webp(id, width);
    reply.set(LASTING_HEADERS).type('webp').end(webp);
  }
}
