import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { Clock } from './common/clock';
import { openDatabase } from './common/database/open-database';
import { HttpAdapter } from './common/http/http-adapter';
import { refuseLargeJson } from './common/http/refuse-large-json';
import { webApp } from './common/http/web-app';
import { createLogging } from './common/logger';
import { StartupError } from './common/startup-error';
import { SocketAdapter } from './notifications/socket/socket-adapter';
import { buildDocument } from './openapi';
import { Limits } from './rules/limits';

const DRAIN_MS = 15_000;

const securityHeaders = (settings) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:', settings.google.issuer],
        // The sandbox is plain HTTP.
        'upgrade-insecure-requests': settings.sandbox ? null : [],
      },
    },
    // The sign-in window reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
    // With no referrer at all, a form posted to its own site says `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: !settings.sandbox,
  });

async function createApp(settings, database) {
  const { nestLogger, logRequests } = createLogging(settings.logLevel);
  const app = await NestFactory.create(
    await AppModule.forRoot(settings, database),
    new HttpAdapter(),
    { logger: nestLogger, bodyParser: false, abortOnError: false },
  );
  const clock = app.get(Clock);
  const express = app.getHttpAdapter().getInstance();

  express.locals.publicUrl = settings.publicUrl;
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);
  app.useWebSocketAdapter(new SocketAdapter(app));
  if (logRequests) app.use(logRequests);
  app.use(securityHeaders(settings));
  if (settings.sandbox) {
    (await import('./sandbox/guard/shield-sandbox')).shieldSandbox(
      app,
      settings,
    );
  }
  app.use('/app', webApp(settings.webRoot));
  app.use((_, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Server-Time', clock.now().toISOString());
    next();
  });
  app.use(refuseLargeJson);
  app.useBodyParser('json', { limit: Limits.bodyBytes });

  let document;
  express.get('/', (_, response) => response.redirect('/app'));
  express.get('/openapi.json', (_, response) =>
    response.json((document ??= buildDocument(app))),
  );
  return app;
}

async function listen(app, { port, host }) {
  try {
    await app.listen(port, host);
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Set PORT to a free one.`);
  }
}

async function drain(app) {
  const server = app.getHttpServer();
  // A kept-alive connection that is never idle would hold the server open for ever.
  server.prependListener('request', (_, response) =>
    response.setHeader('Connection', 'close'),
  );
  const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearTimeout(cutOff);
}

/** Opens the database, then serves until `close`, which lets running requests finish. */
export async function startServer(settings) {
  const database = await openDatabase(settings);
  let app;
  const close = async () => {
    if (app) await drain(app);
    await database.close();
  };
  try {
    app = await createApp(settings, database);
    await listen(app, settings);
  } catch (error) {
    await close();
    throw error;
  }
  return { app, url: await app.getUrl(), close };
}
