/** A "no" that the user can act on. Its message is shown as it stands, beside `field` if given. */
export class Refusal extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = { ...details, reason, message };
  }
}
