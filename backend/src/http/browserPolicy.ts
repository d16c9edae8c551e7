import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Expo's development server runs on another port of this machine. */
function isDevelopmentPage({ headers, hostname }: FastifyRequest): boolean {
  const page = headers.origin ? URL.parse(headers.origin) : null;
  return page !== null && (page.hostname === hostname || LOOPBACK.includes(page.hostname));
}

export async function setBrowserPolicy(app: FastifyInstance) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks a plain-HTTP address on a gym's network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers ignore these two over plain HTTP, and log an error about it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });

  await app.register(cors, {
    delegator: (request, done) =>
      done(null, {
        origin: isDevelopmentPage(request),
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
        maxAge: 7_200,
      }),
  });
}
