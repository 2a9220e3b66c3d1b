import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';

/**
 * Express swaps the prototype of every request and response, which makes V8 look up all their
 * properties the slow way. Here they are made with Express's prototype, so the swap changes nothing.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(): void {
    const express: Express = this.getInstance();
    class AppRequest extends IncomingMessage {}
    class AppResponse extends ServerResponse<AppRequest> {}
    express.request = Object.setPrototypeOf(
      AppRequest.prototype,
      express.request,
    );
    express.response = Object.setPrototypeOf(
      AppResponse.prototype,
      express.response,
    );
    this.httpServer = createServer(
      {
        IncomingMessage: AppRequest,
        ServerResponse: AppResponse as typeof ServerResponse,
      },
      express,
    );
  }
}
