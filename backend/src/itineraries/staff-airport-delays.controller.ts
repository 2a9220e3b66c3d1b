import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  AirportDelayDto,
  AirportDelayListDto,
  SaveAirportDelayDto,
  SearchPageQueryDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { Attempt, type KeyedAttempt } from '../common/attempt';
import { IdParam } from '../common/input';
import { Once } from '../database/once';
import { AirportDelaysService } from './airport-delays.service';

@ApiTags('staff')
@Access('agent')
@Controller('staff/airport-delays')
export class StaffAirportDelaysController {
  constructor(
    private readonly delays: AirportDelaysService,
    private readonly once: Once,
  ) {}

  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<AirportDelayListDto> {
    return this.delays.list(query);
  }

  /** Sets a US airport's status, which members see for six hours. */
  @Put()
  save(
    @Body() delay: SaveAirportDelayDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<AirportDelayDto> {
    return this.once.run(attempt, () => this.delays.save(delay, actor));
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.delays.remove(id);
  }
}
