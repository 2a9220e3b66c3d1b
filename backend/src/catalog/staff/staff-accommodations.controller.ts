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
  AccommodationEditDto,
  AccommodationInputDto,
  SearchPageQueryDto,
  StaffAccommodationDto,
  StaffAccommodationPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffAccommodationsService } from './staff-accommodations.service';

@Controller('staff/accommodations')
@Access('agent')
export class StaffAccommodationsController {
  constructor(private readonly accommodations: StaffAccommodationsService) {}

  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<StaffAccommodationPageDto> {
    return this.accommodations.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffAccommodationDto> {
    return this.accommodations.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: AccommodationInputDto,
  ): Promise<StaffAccommodationDto> {
    return this.accommodations.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: AccommodationEditDto,
  ): Promise<StaffAccommodationDto> {
    return this.accommodations.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.accommodations.remove(id);
  }
}
