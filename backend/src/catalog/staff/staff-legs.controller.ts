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
  LegEditDto,
  LegInputDto,
  LegQueryDto,
  StaffLegDto,
  StaffLegPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffLegsService } from './staff-legs.service';

@Controller('staff/legs')
@Access('agent')
export class StaffLegsController {
  constructor(private readonly legs: StaffLegsService) {}

  @Get()
  list(@Query() query: LegQueryDto): Promise<StaffLegPageDto> {
    return this.legs.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffLegDto> {
    return this.legs.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: LegInputDto,
  ): Promise<StaffLegDto> {
    return this.legs.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: LegEditDto,
  ): Promise<StaffLegDto> {
    return this.legs.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.legs.remove(id);
  }
}
