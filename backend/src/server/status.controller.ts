import { Controller, Get } from '@nestjs/common';
import { AgencyDto, HealthDto } from '@travel-booking/contract';
import { Access } from '../common/access';
import { unavailable } from '../common/api-error';
import { Settings } from '../common/settings';
import { Broadcast } from '../database/broadcast';
import { Heartbeat } from '../database/heartbeat';

@Controller()
@Access('public')
export class StatusController {
  constructor(
    private readonly heartbeat: Heartbeat,
    private readonly broadcast: Broadcast,
    private readonly settings: Settings,
  ) {}

  /** Answers while the process lives. */
  @Get('health')
  health(): HealthDto {
    return { status: 'ok' };
  }

  /** Answers 200 while this node can serve, and 503 while its database is away or read-only. */
  @Get('ready')
  async ready(): Promise<HealthDto> {
    if (!(await this.heartbeat.canWrite()))
      throw unavailable('The database is read-only.');
    if (!this.broadcast.listener)
      throw unavailable('This node is reconnecting.');
    return { status: 'ok' };
  }

  @Get('agency')
  agency(): AgencyDto {
    const { agency, companion, mode } = this.settings;
    return {
      name: agency.name,
      staffHours: agency.staffHours,
      legal: {
        registrationNumber: agency.registrationNumber || null,
        address: agency.address || null,
        phone: agency.phone || null,
        travelManager: agency.travelManager || null,
        termsUrl: agency.termsUrl || null,
        privacyUrl: agency.privacyUrl || null,
      },
      companion,
      demo: mode === 'demo',
    };
  }
}
