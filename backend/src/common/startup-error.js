/** A reason not to start that the operator can fix; printed without a stack. */
export class StartupError extends Error {}
