/** Thrown by a route to respond with the API's error shape. */
export class HttpError extends Error {
  constructor(status, code, message, fields = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}
