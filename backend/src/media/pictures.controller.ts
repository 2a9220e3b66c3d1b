import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiProduces, ApiQuery, ApiTags } from '@nestjs/swagger';
import { isId, PICTURE_WIDTHS } from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { BearerStrategy } from '../auth/bearer.strategy';
import { runStrategy } from '../auth/run-strategy';
import { SessionsService } from '../auth/sessions.service';
import { Access, type SessionActor } from '../common/access';
import { ApiError, notFound } from '../common/api-error';
import { IdParam } from '../common/input';
import { PictureFiles, type PictureFile } from './picture-files';

function send(reply: Response, { bytes, isPublic }: PictureFile): void {
  reply
    .set({
      'Cache-Control': isPublic
        ? 'public, max-age=31536000, immutable'
        : 'private, no-store',
      // The phone's editor and link previews show pictures from another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    .end(bytes);
}

@ApiTags('pictures')
@ApiQuery({
  name: 'pass',
  required: false,
  type: String,
  description:
    'The `sid` claim of a staff token, for an `<img>`, which can send no header. It opens nothing but pictures.',
})
@Access('public')
@Controller('pictures')
export class PicturesController {
  constructor(
    private readonly files: PictureFiles,
    private readonly sessions: SessionsService,
    private readonly bearer: BearerStrategy,
  ) {}

  /** The picture at full size as JPEG, which every link preview can read. Only staff get one that was never published. */
  @Get(':id')
  @ApiProduces('image/jpeg')
  async full(
    @IdParam() id: string,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const file = await this.files.read(id, null, () => this.isStaff(request));
    send(reply.type('jpeg'), file);
  }

  /** The picture as WebP, 320, 640, 960, 1280 or 1920 pixels wide. Only staff get one that was never published. */
  @Get(':id/:width')
  @ApiProduces('image/webp')
  async sized(
    @IdParam() id: string,
    @Param('width') asked: string,
    @Req() request: Request,
    @Res() reply: Response,
  ): Promise<void> {
    const width = PICTURE_WIDTHS.find((served) => String(served) === asked);
    if (!width) throw notFound('picture width');
    const file = await this.files.read(id, width, () => this.isStaff(request));
    send(reply.type('webp'), file);
  }

  private async isStaff(request: Request): Promise<boolean> {
    const { pass } = request.query;
    try {
      const actor = await (isId(pass)
        ? this.sessions.actorOf(pass)
        : runStrategy<SessionActor>(this.bearer, request));
      return actor.role !== 'member';
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }
}
