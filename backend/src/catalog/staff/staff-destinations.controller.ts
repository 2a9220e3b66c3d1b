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
  DestinationEditDto,
  DestinationInputDto,
  SearchPageQueryDto,
  StaffDestinationDto,
  StaffDestinationPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffDestinationsService } from './staff-destinations.service';

@Controller('staff/destinations')
@Access('agent')
export class StaffDestinationsController {
  constructor(private readonly destinations: StaffDestinationsService) {}

  @Get()
  @Access('staff')
  list(@Query() query: SearchPageQueryDto): Promise<StaffDestinationPageDto> {
    return this.destinations.list(query);
  }

  @Get(':id')
  @Access('staff')
  get(@IdParam() id: string): Promise<StaffDestinationDto> {
    return this.destinations.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: DestinationInputDto,
  ): Promise<StaffDestinationDto> {
    return this.destinations.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: DestinationEditDto,
  ): Promise<StaffDestinationDto> {
    return this.destinations.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.destinations.remove(id);
  }
}
