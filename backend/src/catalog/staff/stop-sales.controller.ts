import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  StoppedDatesDto,
  StopSaleDto,
  StopSaleResultDto,
  StopSaleTargetDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { Attempt, type KeyedAttempt } from '../../common/attempt';
import { Once } from '../../database/once';
import { StopSalesService } from './stop-sales.service';

@Controller('staff/stop-sales')
@Access('agent')
export class StopSalesController {
  constructor(
    private readonly stopSales: StopSalesService,
    private readonly once: Once,
  ) {}

  /** The dates on which a product, an inn or a train is off sale. */
  @Get()
  stoppedDates(@Query() target: StopSaleTargetDto): Promise<StoppedDatesDto> {
    return this.stopSales.stoppedDates(target);
  }

  /** Stops or resumes sales on the chosen weekdays of a range of dates. */
  @Post()
  @HttpCode(200)
  set(
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
    @Body() sale: StopSaleDto,
  ): Promise<StopSaleResultDto> {
    return this.once.run(attempt, () => this.stopSales.set(actor, sale));
  }
}
