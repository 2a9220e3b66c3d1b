import {
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  UploadedFile,
  type StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiParam, ApiProduces } from '@nestjs/swagger';
import {
  SHEET_LIMITS,
  SHEET_NAMES,
  SheetExportQueryDto,
  SheetImportQueryDto,
  SheetResultDto,
  type SheetName,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { invalidInput, notFound } from '../common/api-error';
import { Upload } from '../uploads/upload.decorator';
import { SheetExport } from './export/sheet-export';
import { MEDIA_TYPES } from './files/download';
import { SheetImport } from './import/sheet-import';

const KNOWN_SHEET = {
  transform(name: SheetName): SheetName {
    if (!SHEET_NAMES.includes(name)) throw notFound('sheet');
    return name;
  },
};

@Controller('staff/sheets')
@Access('agent')
@ApiParam({ name: 'name', enum: SHEET_NAMES })
export class SheetsController {
  constructor(
    private readonly exports: SheetExport,
    private readonly imports: SheetImport,
  ) {}

  /** The sheet as a file, which imports again as unchanged. */
  @Get(':name')
  @ApiProduces(...Object.values(MEDIA_TYPES))
  export(
    @CurrentActor() actor: Actor,
    @Param('name', KNOWN_SHEET) name: SheetName,
    @Query() query: SheetExportQueryDto,
  ): Promise<StreamableFile> {
    return this.exports.run(actor, name, query);
  }

  /** Previews an xlsx or CSV file of up to 15 MB and 200,000 rows. With `apply`, stores all of it or none. */
  @Post(':name')
  @HttpCode(200)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @Upload(SHEET_LIMITS.bytes)
  async import(
    @CurrentActor() actor: Actor,
    @Param('name', KNOWN_SHEET) name: SheetName,
    @Query() query: SheetImportQueryDto,
    @UploadedFile() file: { buffer: Buffer } | undefined,
  ): Promise<SheetResultDto> {
    if (!file) throw invalidInput({ file: 'required' });
    return this.imports.run({ ...query, actor, name }, file.buffer);
  }
}
