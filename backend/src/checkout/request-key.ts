import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { invalidInput } from '../common/api-error';

export const REQUEST_KEY_HEADER = 'Idempotency-Key';

/** The `Idempotency-Key` header, or null. */
export const RequestKey = createParamDecorator(
  (_data: unknown, context: ExecutionContext): string | null => {
    const key = context
      .switchToHttp()
      .getRequest<Request>()
      .get(REQUEST_KEY_HEADER);
    if (key && !/^[ -~]{1,200}$/.test(key))
      throw invalidInput({ [REQUEST_KEY_HEADER]: 'invalid' });
    return key || null;
  },
);
