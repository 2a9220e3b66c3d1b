import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { otherAppOrigins } from '../common/app-address';
import type { Settings } from '../common/settings';

export function securityHeaders(settings: Settings): RequestHandler {
  const self = "'self'";
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // react-native-web writes its styles at run time.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'data:', 'blob:'],
        connectSrc: [self, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: [self],
        // Browsers apply this to the redirect that follows a form, too.
        formAction: [self, ...otherAppOrigins(settings)],
      },
    },
    strictTransportSecurity: settings.publicUrl.startsWith('https:'),
    // Sign-in and checkout may run in a window that reports back to its opener.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
