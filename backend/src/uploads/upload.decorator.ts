import {
  Injectable,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
import { lastValueFrom, of, type Observable } from 'rxjs';
import { ApiError } from '../common/api-error';
import { UploadTurns } from './upload-turns';

const MAX_FIELDS = 5;
const MAX_FIELD_BYTES = 100_000;
/** A sender that stops would keep its turn from others. */
const MAX_SILENCE_MS = 30_000;

function cutOff(): ApiError {
  return new ApiError(400, 'bad_request', 'The upload was cut off.');
}

@Injectable()
class InTurn implements NestInterceptor {
  constructor(private readonly turns: UploadTurns) {}

  intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    return this.turns.take(request, async () => {
      const { socket } = request;
      if (socket.destroyed) throw cutOff();
      if (!request.complete) socket.setTimeout(MAX_SILENCE_MS);
      request.once('end', () => socket.setTimeout(0));
      const reply = await lastValueFrom(next.handle()).catch((error) => {
        throw socket.destroyed && !request.complete ? cutOff() : error;
      });
      return of(reply);
    });
  }
}

/** Takes a multipart `file`, which stays unread until the node has memory for it. */
export function Upload(maxBytes: number): MethodDecorator {
  return UseInterceptors(
    InTurn,
    FileInterceptor('file', {
      limits: {
        fileSize: maxBytes,
        files: 1,
        fields: MAX_FIELDS,
        fieldSize: MAX_FIELD_BYTES,
      },
    }),
  );
}
