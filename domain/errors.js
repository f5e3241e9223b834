/**
 * A failure that the API reports to its caller. `code` is stable and machine-readable, `message`
 * names the field and value, and `details` holds values that a client needs in order to recover.
 */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class ValidationError extends ApiError {
  constructor(message) {
    super(400, 'validation_failed', message);
  }
}

export class AuthenticationError extends ApiError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message) {
    super(403, code, message);
  }
}

/** Also covers another user's record, so that a response does not confirm that an id exists. */
export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} ${id} was not found`);
  }
}

/** A product rule refuses a well-formed request. */
export class RuleError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class UnavailableError extends ApiError {
  constructor(dependencyName, cause) {
    super(503, 'service_unavailable', `${dependencyName} is unavailable`);
    this.cause = cause;
  }
}
