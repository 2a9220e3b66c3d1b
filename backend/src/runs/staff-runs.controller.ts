import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  BookedRunsDto,
  FollowTimetableDto,
  isCalendarDate,
  RunDto,
  RunMessageDto,
  RunReachDto,
  SaveRunDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { invalidInput } from '../common/api-error';
import { Attempt, type KeyedAttempt } from '../common/attempt';
import { IdParam } from '../common/input';
import { Once } from '../database/once';
import { RunFollower } from './run-follower';
import { RunViews } from './run-views';
import { RunsService } from './runs.service';

function DateParam(): ParameterDecorator {
  return Param('date', {
    transform(value: string): string {
      if (!isCalendarDate(value)) throw invalidInput({ date: 'date' });
      return value;
    },
  });
}

@ApiTags('staff')
@Access('agent')
@Controller('staff/legs/:id')
export class StaffRunsController {
  constructor(
    private readonly runs: RunsService,
    private readonly views: RunViews,
    private readonly follower: RunFollower,
    private readonly once: Once,
  ) {}

  /** The coming dates on which a train or flight has bookings. */
  @Get('runs')
  async booked(@IdParam() legId: string): Promise<BookedRunsDto> {
    return { items: await this.views.booked(legId) };
  }

  /** A train or flight on one date, and everyone on it. */
  @Get('runs/:date')
  read(@IdParam() legId: string, @DateParam() date: string): Promise<RunDto> {
    return this.views.read({ legId, date });
  }

  /** Retimes it, cancels it or puts it back. Its bookings follow, and each is told once. */
  @Put('runs/:date')
  async save(
    @IdParam() legId: string,
    @DateParam() date: string,
    @Body() edit: SaveRunDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<RunDto> {
    await this.follower.followNow(
      await this.once.run(attempt, () =>
        this.runs.save({ legId, date }, edit, actor),
      ),
    );
    return this.views.read({ legId, date });
  }

  /** Writes to everyone who has paid for it. */
  @Post('runs/:date/messages')
  write(
    @IdParam() legId: string,
    @DateParam() date: string,
    @Body() message: RunMessageDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<RunReachDto> {
    return this.once.run(attempt, () =>
      this.runs.write({ legId, date }, message, actor),
    );
  }

  /** After an edit of the timetable, moves the sold trips from a date on to its times. */
  @Post('retime')
  @HttpCode(200)
  async followTimetable(
    @IdParam() legId: string,
    @Body() { from }: FollowTimetableDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<RunReachDto> {
    const { bookingCount, updateIds } = await this.once.run(attempt, () =>
      this.runs.followTimetable(legId, from, actor),
    );
    await this.follower.followNow(updateIds);
    return { bookingCount };
  }
}
