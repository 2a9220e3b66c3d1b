import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  AllotmentEditDto,
  AllotmentInputDto,
  AllotmentQueryDto,
  AllotmentRangeDto,
  RangeResultDto,
  StaffAllotmentDto,
  StaffAllotmentPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import {
  StaffAllotmentsService,
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
} from './staff-allotments.service';

@Access('agent')
abstract class AllotmentsController {
  protected constructor(private readonly allotments: StaffAllotmentsService) {}

  @Get()
  list(@Query() query: AllotmentQueryDto): Promise<StaffAllotmentPageDto> {
    return this.allotments.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffAllotmentDto> {
    return this.allotments.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: AllotmentInputDto,
  ): Promise<StaffAllotmentDto> {
    return this.allotments.create(actor, input);
  }

  /** Sets up the chosen weekdays of a range of dates, all or nothing. */
  @Post('range')
  @HttpCode(200)
  saveRange(
    @CurrentActor() actor: Actor,
    @Body() range: AllotmentRangeDto,
  ): Promise<RangeResultDto> {
    return this.allotments.saveRange(actor, range);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: AllotmentEditDto,
  ): Promise<StaffAllotmentDto> {
    return this.allotments.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.allotments.remove(id);
  }
}

@Controller('staff/leg-allotments')
export class StaffLegAllotmentsController extends AllotmentsController {
  constructor(allotments: StaffLegAllotmentsService) {
    super(allotments);
  }
}

@Controller('staff/room-allotments')
export class StaffRoomAllotmentsController extends AllotmentsController {
  constructor(allotments: StaffRoomAllotmentsService) {
    super(allotments);
  }
}
