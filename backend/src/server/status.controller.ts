import { Controller, Get } from '@nestjs/common';
import { AgencyDto, HealthDto } from '@travel-booking/contract';
import { Access } from '../common/access';
import { ApiError } from '../common/api-error';
import { Settings } from '../common/settings';
import { Broadcast } from '../database/broadcast';
import { Database } from '../database/database';

@Controller()
@Access('public')
export class StatusController {
  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast,
    private readonly settings: Settings,
  ) {}

  /** Answers while the process lives. */
  @Get('health')
  health(): HealthDto {
    return { status: 'ok' };
  }

  /** Answers 200 while this node can serve, and 503 while its database is away. */
  @Get('ready')
  async ready(): Promise<HealthDto> {
    await this.db.query('select 1');
    if (!this.broadcast.isListening)
      throw new ApiError(503, 'unavailable', 'This node is reconnecting.');
    return { status: 'ok' };
  }

  @Get('agency')
  agency(): AgencyDto {
    const { agency, companion, mode } = this.settings;
    return {
      name: agency.name,
      staffHours: agency.staffHours,
      companion,
      demo: mode === 'demo',
    };
  }
}
