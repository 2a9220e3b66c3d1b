import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { UpdateProfileDto, UserDto } from '@travel-booking/contract';
import {
  Access,
  CurrentActor,
  type Actor,
  type SessionActor,
} from '../common/access';
import { toUserDto, UsersService } from './users.service';

@Controller('me')
@Access('signed-in')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  async profile(@CurrentActor() actor: Actor): Promise<UserDto> {
    return toUserDto(await this.users.get(actor.id));
  }

  @Patch()
  async updateProfile(
    @CurrentActor() actor: SessionActor,
    @Body() changes: UpdateProfileDto,
  ): Promise<UserDto> {
    return toUserDto(
      await this.users.updateProfile(actor.id, changes, actor.sessionId),
    );
  }

  /** Asks the agency to erase the member's personal details. */
  @Post('deletion-request')
  @HttpCode(200)
  async requestDeletion(@CurrentActor() actor: Actor): Promise<UserDto> {
    return toUserDto(await this.users.requestDeletion(actor.id));
  }

  @Delete('deletion-request')
  async withdrawDeletionRequest(
    @CurrentActor() actor: Actor,
  ): Promise<UserDto> {
    return toUserDto(
      await this.users.update(actor.id, { deletionRequestedAt: null }),
    );
  }
}
