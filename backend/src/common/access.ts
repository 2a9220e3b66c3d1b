import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { Locale, Role } from '@travel-booking/contract';
import type { Request } from 'express';

/** `staff` is an agent or an editor. */
export type AccessLevel = 'public' | 'signed-in' | 'agent' | 'editor' | 'staff';

export const ACCESS_LEVEL = 'access-level';

export interface Actor {
  id: string;
  role: Role;
  email: string;
  locale: Locale;
}

export interface SessionActor extends Actor {
  sessionId: string;
  sessionExpiresAt: Date;
}

/** Says who may call a route or controller. One that says nothing is refused. */
export function Access(level: AccessLevel): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL, level),
    ApiExtension('x-access', level),
  );
}

/** The `SessionActor`. Public routes have none. */
export const CurrentActor = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<Request>().user,
);
