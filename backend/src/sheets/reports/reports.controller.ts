import {
  Controller,
  Get,
  Query,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  PassengersReportQueryDto,
  ReportDto,
  RoomsReportQueryDto,
  SalesReportQueryDto,
  type DatedReportQueryDto,
  type ReportQueryDto,
} from '@travel-booking/contract';
import type { Request } from 'express';
import { StaffActionsService } from '../../auth/staff-actions.service';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { Decoder } from '../../uploads/decoder';
import { download, WRITE_LIMITS } from '../files/download';
import { PassengersReport } from './passengers-report';
import type { DateSpan } from './report';
import { RoomsReport } from './rooms-report';
import { SalesReport } from './sales-report';

const WRITE_TABLE = { module: 'sheets/files/write-table', name: 'writeTable' };

type Reply = Promise<ReportDto | StreamableFile>;

function spanOf({
  dateFrom,
  dateTo = dateFrom,
}: DatedReportQueryDto): DateSpan {
  if (dateTo < dateFrom) throw invalidInput({ dateTo: 'before_first_date' });
  return { dateFrom, dateTo };
}

@Controller('staff/reports')
@Access('agent')
export class ReportsController {
  constructor(
    private readonly rooms: RoomsReport,
    private readonly passengers: PassengersReport,
    private readonly sales: SalesReport,
    private readonly staffActions: StaffActionsService,
    private readonly decoder: Decoder,
  ) {}

  /** An inn's rooms by night. Who asked for it is recorded. */
  @Get('rooms')
  @ApiOkResponse({ type: ReportDto })
  async listRooms(
    @CurrentActor() actor: Actor,
    @Query() query: RoomsReportQueryDto,
    @Req() request: Request,
  ): Reply {
    const { accommodationId, dateFrom, language = actor.locale } = query;
    await this.staffActions.recordRead(actor, request);
    const report = await this.rooms.read(
      accommodationId,
      spanOf(query),
      language,
    );
    return this.reply(report, `rooms-${dateFrom}`, query);
  }

  /** A train's or flight's passengers by date. Who asked for it is recorded. */
  @Get('passengers')
  @ApiOkResponse({ type: ReportDto })
  async listPassengers(
    @CurrentActor() actor: Actor,
    @Query() query: PassengersReportQueryDto,
    @Req() request: Request,
  ): Reply {
    const { legId, dateFrom, language = actor.locale } = query;
    await this.staffActions.recordRead(actor, request);
    const report = await this.passengers.read(legId, spanOf(query), language);
    return this.reply(report, `passengers-${dateFrom}`, query);
  }

  /** A month's sales, fees and refunds by channel, which add up to its payments. */
  @Get('sales')
  @ApiOkResponse({ type: ReportDto })
  async listSales(
    @CurrentActor() actor: Actor,
    @Query() query: SalesReportQueryDto,
  ): Reply {
    const { month, language = actor.locale } = query;
    const report = await this.sales.read(month, language);
    return this.reply(report, `sales-${month}`, query);
  }

  private async reply(
    report: ReportDto,
    name: string,
    { format }: ReportQueryDto,
  ): Reply {
    if (!format) return report;
    const { columns, rows, totals } = report;
    const table = {
      format,
      title: name,
      columns,
      rows: totals ? [...rows, totals] : rows,
    };
    const bytes = await this.decoder.run<Buffer>(
      WRITE_TABLE,
      table,
      WRITE_LIMITS,
    );
    return download(bytes, name, format);
  }
}
