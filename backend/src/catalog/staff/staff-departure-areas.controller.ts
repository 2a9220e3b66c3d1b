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
  DepartureAreaEditDto,
  DepartureAreaInputDto,
  SearchPageQueryDto,
  StaffDepartureAreaDto,
  StaffDepartureAreaPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffDepartureAreasService } from './staff-departure-areas.service';

@Controller('staff/departure-areas')
@Access('agent')
export class StaffDepartureAreasController {
  constructor(private readonly departureAreas: StaffDepartureAreasService) {}

  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<StaffDepartureAreaPageDto> {
    return this.departureAreas.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffDepartureAreaDto> {
    return this.departureAreas.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: DepartureAreaInputDto,
  ): Promise<StaffDepartureAreaDto> {
    return this.departureAreas.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: DepartureAreaEditDto,
  ): Promise<StaffDepartureAreaDto> {
    return this.departureAreas.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.departureAreas.remove(id);
  }
}
