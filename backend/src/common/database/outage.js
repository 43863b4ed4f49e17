const NETWORK_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
// Connection faults, exhausted resources and operator intervention.
const SQL_STATE_CLASSES = /^(08|53|57)...$/;
const PRISMA_CODES = ['P1001', 'P1002', 'P1008', 'P1017', 'P2024', 'P2037'];
// node-postgres gives these no code.
const DRIVER_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|the database system is|terminating connection/;

/** Whether an error means that the database is away, not that a query is wrong. */
export const isOutage = (error) =>
  NETWORK_CODES.includes(error.code) ||
  PRISMA_CODES.includes(error.code) ||
  SQL_STATE_CLASSES.test(error.code) ||
  DRIVER_MESSAGES.test(error.message);
