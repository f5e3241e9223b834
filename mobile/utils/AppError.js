/** A failure that `getErrorMessage` can put in the user's words. `status` is set if the API answered. */
export class AppError extends Error {
  constructor({ code, message, status, details }) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
    this.isTransient = status === undefined || status >= 500;
  }
}
