import { Module } from '@nestjs/common';
import { Decoder } from './decoder';
import { UploadTurns } from './upload-turns';

@Module({ providers: [Decoder, UploadTurns], exports: [Decoder, UploadTurns] })
export class UploadsModule {}
