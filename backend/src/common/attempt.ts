import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import { createHash } from 'node:crypto';
import type { Actor } from './access';
import { invalidInput } from './api-error';

const HEADER = 'Idempotency-Key';

/** One try at a write that its sender may repeat. */
export interface KeyedAttempt {
  userId: string;
  key: string;
  /** A hash of what it asks for. */
  fingerprint: string;
}

const readAttempt = createParamDecorator(
  (_data: unknown, context: ExecutionContext): KeyedAttempt | null => {
    const request = context.switchToHttp().getRequest<Request>();
    const key = request.get(HEADER);
    if (!key) return null;
    if (!/^[ -~]{1,200}$/.test(key))
      throw invalidInput({ [HEADER]: 'invalid' });
    return {
      userId: (request.user as Actor).id,
      key,
      fingerprint: createHash('sha256')
        .update(JSON.stringify([request.method, request.path, request.body]))
        .digest('base64url'),
    };
  },
);

/** The request as `Once` takes it; null without an `Idempotency-Key`. */
export function Attempt(): ParameterDecorator {
  return (target, method, index) => {
    readAttempt()(target, method, index);
    ApiHeader({ name: HEADER, required: false })(
      target,
      method!,
      Object.getOwnPropertyDescriptor(target, method!)!,
    );
  };
}
