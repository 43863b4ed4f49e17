const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// Connection faults, shutdowns, and a transaction that was ended for idling.
const LOST_STATES = /^(08...|57P..|25P03)$/;
// Exhausted resources, timeouts, and a primary that has become a standby.
const REFUSING_STATES = /^(53...|57...|25006)$/;
const PRISMA_CODES = ['P1001', 'P1002', 'P1008', 'P1017', 'P2024', 'P2037'];
// node-postgres gives these no code.
const LOST_MESSAGES =
  /Connection terminated|Query read timeout|is not queryable|terminating connection/;
const REFUSING_MESSAGES =
  /timeout exceeded when trying to connect|the database system is/;

/** Whether the connection is gone, so that its last statement may or may not have run. */
export const isConnectionLost = (error) =>
  NETWORK_CODES.includes(error.code) ||
  LOST_STATES.test(error.code) ||
  LOST_MESSAGES.test(error.message);

/** Whether an error means that the database is away, not that a query is wrong. */
export const isOutage = (error) =>
  isConnectionLost(error) ||
  PRISMA_CODES.includes(error.code) ||
  REFUSING_STATES.test(error.code) ||
  REFUSING_MESSAGES.test(error.message);
