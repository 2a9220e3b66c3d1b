import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { UploadsModule } from '../uploads/uploads.module';
import { PictureFiles } from './picture-files';
import { PictureSweeper } from './picture-sweeper';
import { PicturesController } from './pictures.controller';
import { PicturesService } from './pictures.service';
import { StaffPicturesController } from './staff-pictures.controller';

@Module({
  imports: [AuthModule, UploadsModule],
  controllers: [PicturesController, StaffPicturesController],
  providers: [PicturesService, PictureFiles, PictureSweeper],
  exports: [PicturesService],
})
export class MediaModule {}
