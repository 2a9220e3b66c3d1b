import type { CanActivate, ExecutionContext } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { json, type Request } from 'express';
import type { IncomingMessage } from 'node:http';
import { promisify } from 'node:util';

const readStaffBody = promisify(json({ limit: '2mb' }));

function isForStaff(request: IncomingMessage): boolean {
  return request.url!.startsWith('/staff/');
}

/** It runs after the access guard, so that nobody else can make a node hold a large body. */
const staffBodyReader: CanActivate = {
  canActivate(context: ExecutionContext): true | Promise<true> {
    const http = context.switchToHttp();
    if (!isForStaff(http.getRequest())) return true;
    return readStaffBody(http.getRequest(), http.getResponse()).then(
      () => true,
    );
  },
};

/** Only staff save records, such as articles, that may be large. */
export function readJsonBodies(app: NestExpressApplication): void {
  app.useBodyParser('json', {
    limit: '100kb',
    type: (request: IncomingMessage) =>
      !isForStaff(request) && (request as Request).is('json'),
  });
  app.useGlobalGuards(staffBodyReader);
}
