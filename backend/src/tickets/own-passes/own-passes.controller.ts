import {
  Body,
  Controller,
  Delete,
  HttpCode,
  Post,
  UploadedFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiTags } from '@nestjs/swagger';
import {
  AddedPassesDto,
  BARCODE_LIMITS,
  OwnPassPlaceDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { Upload } from '../../uploads/upload.decorator';
import { OwnPassesService } from './own-passes.service';

@ApiTags('trips')
@Access('signed-in')
@Controller('bookings/:id/passes')
export class OwnPassesController {
  constructor(private readonly passes: OwnPassesService) {}

  /** Adds the member's own boarding passes from a Wallet file, PDF or picture; 409 `pass_mismatch` if none fits the trip. */
  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: {
        file: { type: 'string', format: 'binary' },
        itineraryItemId: { type: 'string', format: 'uuid' },
        travellerId: { type: 'string', format: 'uuid' },
      },
    },
  })
  @Upload(BARCODE_LIMITS.bytes)
  add(
    @IdParam() id: string,
    @UploadedFile() file: { buffer: Buffer } | undefined,
    @Body() place: OwnPassPlaceDto,
    @CurrentActor() actor: Actor,
  ): Promise<AddedPassesDto> {
    return this.passes.add(id, file?.buffer, place, actor);
  }

  @Delete(':ticketId')
  @HttpCode(204)
  remove(
    @IdParam() id: string,
    @IdParam('ticketId') ticketId: string,
    @CurrentActor() actor: Actor,
  ): Promise<void> {
    return this.passes.remove(id, ticketId, actor);
  }
}
