import { Body, Controller, Post, UploadedFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiTags } from '@nestjs/swagger';
import {
  BARCODE_FORMATS,
  BARCODE_LIMITS,
  PastedBarcodeDto,
  ReadBarcodeListDto,
} from '@travel-booking/contract';
import { Access } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { Upload } from '../../uploads/upload.decorator';
import { BarcodesService } from './barcodes.service';
import { payloadsIn } from './boarding-pass';

@ApiTags('staff')
@Access('agent')
@Controller('staff/barcodes')
export class StaffBarcodesController {
  constructor(private readonly barcodes: BarcodesService) {}

  /** Reads the codes in a Wallet file, PDF or picture (`file`), or draws pasted `text`. Boarding passes come first. */
  @Post()
  @ApiConsumes('multipart/form-data', 'application/json')
  @ApiBody({
    schema: {
      type: 'object',
      properties: {
        file: { type: 'string', format: 'binary' },
        text: { type: 'string', maxLength: BARCODE_LIMITS.pastedCharacters },
        format: { type: 'string', enum: [...BARCODE_FORMATS] },
      },
    },
  })
  @Upload(BARCODE_LIMITS.bytes)
  async read(
    @UploadedFile() file: { buffer: Buffer } | undefined,
    @Body() { text, format = 'PDF417' }: PastedBarcodeDto,
  ): Promise<ReadBarcodeListDto> {
    if (file?.buffer.length)
      return {
        items: await this.barcodes.store({ kind: 'file', bytes: file.buffer }),
      };
    if (text)
      return {
        items: await this.barcodes.store({
          kind: 'payloads',
          format,
          payloads: payloadsIn(text),
        }),
      };
    throw invalidInput({ file: 'required' });
  }
}
