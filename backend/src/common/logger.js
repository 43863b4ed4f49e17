import pino from 'pino';
import pinoHttp from 'pino-http';

// Database errors quote the row that failed, and queries hold places: log neither.
const serializers = {
  err: ({ name, code, stack }) => ({ name, code, stack }),
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
};

export function createLogging(level) {
  const log = pino({ level, serializers });
  const write = (method) => (message, context) =>
    log[method](
      message instanceof Error ? { err: message, context } : { context },
      message instanceof Error ? message.name : message,
    );

  return {
    nestLogger: {
      log: write('debug'),
      warn: write('warn'),
      error: write('error'),
    },
    logRequests:
      log.isLevelEnabled('info') &&
      pinoHttp({ logger: log, serializers, wrapSerializers: false }),
  };
}
