import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import {
  ChangeDto,
  ChangeRequestDto,
  ConfirmChangeDto,
  ConfirmedChangeDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { ChangesService } from './changes.service';

@Controller('bookings/:id/changes')
@Access('signed-in')
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  /** Prices a change to a paid trip, and holds the new stock beside the old. */
  @Post()
  quote(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() request: ChangeRequestDto,
  ): Promise<ChangeDto> {
    return this.changes.quote(actor, id, request);
  }

  /** Makes the change, or opens a checkout for what is due. */
  @Post(':changeId/confirm')
  @HttpCode(200)
  confirm(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('changeId') changeId: string,
    @Body() request: ConfirmChangeDto,
  ): Promise<ConfirmedChangeDto> {
    return this.changes.confirm(actor, id, changeId, request);
  }

  /** Gives a quote up, and frees what it holds. */
  @Delete(':changeId')
  @HttpCode(204)
  drop(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('changeId') changeId: string,
  ): Promise<void> {
    return this.changes.drop(actor, id, changeId);
  }
}
