/** Accounting refused a write. `message` is its own text, shown to the rep. */
export class RefusalError extends Error {
  constructor(message) {
    super(message);
    this.name = 'RefusalError';
  }
}
