import { Module } from '@nestjs/common';
import { PicturesController } from './pictures.controller';
import { PicturesService } from './pictures.service';
import { StaffPicturesController } from './staff-pictures.controller';

@Module({
  controllers: [PicturesController, StaffPicturesController],
  providers: [PicturesService],
  exports: [PicturesService],
})
export class MediaModule {}
