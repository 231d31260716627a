/** A refusal that the caller is told about as `{code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const badRequest = (message: string) => new ApiError(400, "bad_request", message);
export const unauthorised = () => new ApiError(401, "unauthorised", "Sign in again");
export const forbidden = () => new ApiError(403, "forbidden", "No access");
export const notFound = () => new ApiError(404, "not_found", "Not found");
export const busy = (retryAfterSeconds: number) =>
  new ApiError(503, "busy", "The server is busy. Try again shortly", retryAfterSeconds);
