// What an adapter throws. Anything else is a fault: it is logged, and answered with 500.

/** No answer, or none that can be read. A write may or may not have taken effect. The message is logged. */
export class ErpUnavailable extends Error {}

/** The ERP no longer takes the credential: it expired, or the account was closed. */
export class SessionEnded extends Error {}

/** The ERP said no, and nothing took effect. The employee is shown the message. */
export class ErpRefusal extends Error {}

/** A wrong login, password, code or key. A message, if it has one, is shown instead of the page's own. */
export class WrongCredentials extends Error {}

/** The ERP takes no sign-in for now, after too many wrong ones. It did not check this one, so the gateway repeats it. */
export class LockedOut extends Error {}
