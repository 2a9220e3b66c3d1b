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
  RoomPlanEditDto,
  RoomPlanInputDto,
  RoomPlanQueryDto,
  StaffRoomPlanDto,
  StaffRoomPlanPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffRoomPlansService } from './staff-room-plans.service';

@Controller('staff/room-plans')
@Access('agent')
export class StaffRoomPlansController {
  constructor(private readonly roomPlans: StaffRoomPlansService) {}

  @Get()
  list(@Query() query: RoomPlanQueryDto): Promise<StaffRoomPlanPageDto> {
    return this.roomPlans.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffRoomPlanDto> {
    return this.roomPlans.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: RoomPlanInputDto,
  ): Promise<StaffRoomPlanDto> {
    return this.roomPlans.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: RoomPlanEditDto,
  ): Promise<StaffRoomPlanDto> {
    return this.roomPlans.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.roomPlans.remove(id);
  }
}
