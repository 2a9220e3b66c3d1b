import { Controller, Post, UploadedFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiTags } from '@nestjs/swagger';
import { MAX_PICTURE_BYTES, PictureDto } from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { invalidInput } from '../common/api-error';
import { Upload } from '../uploads/upload.decorator';
import { PicturesService } from './pictures.service';

@ApiTags('staff')
@Access('staff')
@Controller('staff/pictures')
export class StaffPicturesController {
  constructor(private readonly pictures: PicturesService) {}

  /** Stores a JPEG, PNG or WebP of up to 15 MB, upright and without its metadata. */
  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @Upload(MAX_PICTURE_BYTES)
  async upload(
    @UploadedFile() file: { buffer: Buffer } | undefined,
    @CurrentActor() actor: Actor,
  ): Promise<PictureDto> {
    if (!file) throw invalidInput({ file: 'required' });
    return this.pictures.store(file.buffer, actor.id);
  }
}
