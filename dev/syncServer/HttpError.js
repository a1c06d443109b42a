export class HttpError extends Error {
  constructor(status, code, details) {
    super(code);
    this.response = { status, body: { code, message: code, ...details } };
  }
}
