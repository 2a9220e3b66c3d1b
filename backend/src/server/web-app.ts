import type { NestExpressApplication } from '@nestjs/platform-express';
import express, {
  type NextFunction,
  type Request,
  type Response,
} from 'express';
import { join } from 'node:path';

const WEB_BUILD = join(__dirname, '../../../frontend/dist');
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build under /app/. Any address that is no file is one of its screens. */
export function serveWebApp(app: NestExpressApplication): void {
  app
    .getHttpAdapter()
    .getInstance()
    .get('/', (_request: Request, response: Response) =>
      response.redirect('/app/'),
    );
  app.use(
    '/app',
    express.static(WEB_BUILD, {
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          FINGERPRINTED.test(file)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    }),
    (request: Request, response: Response, next: NextFunction) => {
      if (request.method !== 'GET' || /\.\w+$/.test(request.path))
        return next();
      response
        .set('Cache-Control', 'no-cache')
        .sendFile('index.html', { root: WEB_BUILD });
    },
  );
}
