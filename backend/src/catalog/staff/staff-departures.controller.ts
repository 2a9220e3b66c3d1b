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
  DepartureEditDto,
  DepartureInputDto,
  DepartureRangeDto,
  RangeResultDto,
  StaffDepartureDto,
  StaffDeparturePageDto,
  StaffDepartureQueryDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffDeparturesService } from './staff-departures.service';

@Controller('staff/departures')
@Access('agent')
export class StaffDeparturesController {
  constructor(private readonly departures: StaffDeparturesService) {}

  @Get()
  list(@Query() query: StaffDepartureQueryDto): Promise<StaffDeparturePageDto> {
    return this.departures.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffDepartureDto> {
    return this.departures.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: DepartureInputDto,
  ): Promise<StaffDepartureDto> {
    return this.departures.create(actor, input);
  }

  /** Sets up the chosen weekdays of a range of dates, all or nothing. */
  @Post('range')
  @HttpCode(200)
  saveRange(
    @CurrentActor() actor: Actor,
    @Body() range: DepartureRangeDto,
  ): Promise<RangeResultDto> {
    return this.departures.saveRange(actor, range);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: DepartureEditDto,
  ): Promise<StaffDepartureDto> {
    return this.departures.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.departures.remove(id);
  }
}
