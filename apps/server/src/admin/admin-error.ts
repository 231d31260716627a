/** A refusal that the admin can act on. It is printed without a stack trace. */
export class AdminError extends Error {}
