import { Controller, Get, Res } from '@nestjs/common';
import { ApiProduces, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { BarcodesService } from './barcodes.service';

@ApiTags('trips')
@Access('signed-in')
@Controller('barcodes')
export class BarcodesController {
  constructor(private readonly barcodes: BarcodesService) {}

  /** A ticket's barcode, for the booking's owner and for agents. */
  @Get(':id')
  @ApiProduces('image/png')
  async image(
    @IdParam() id: string,
    @CurrentActor() actor: Actor,
    @Res() reply: Response,
  ): Promise<void> {
    const png = await this.barcodes.png(id, actor);
    // The app keeps its own copy, which it can wipe; a browser's cache would outlast sign-out.
    reply.set('Cache-Control', 'private, no-store').type('png').end(png);
  }
}
