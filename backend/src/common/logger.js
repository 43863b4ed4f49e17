import pino from 'pino';
import pinoHttp from 'pino-http';

const isFromDatabase = (error) =>
  Boolean(error.severity || error.clientVersion);

// The message of a database error quotes the values that failed.
function describeError(error) {
  const { name, code, stack, table, constraint } = error;
  if (!isFromDatabase(error)) return { name, code, stack };
  const frames = stack.replace(error.message, '');
  return { name, code, table, constraint, stack: frames };
}

// Queries hold places, and a payout page's address is its only key.
const loggedPath = (url) =>
  url.split('?')[0].replace(/(\/payout\/).*/i, '$1:token');

const serializers = {
  err: describeError,
  req: ({ method, url }) => ({ method, path: loggedPath(url) }),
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
