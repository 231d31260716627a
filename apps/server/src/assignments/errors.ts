import { ApiError } from "../http/errors";

export const idInUse = () => new ApiError(409, "id_in_use", "This id belongs to other homework");

/** Repeating a request whose homework was withdrawn gives nobody anything, so it is no success. */
export const alreadyWithdrawn = () =>
  new ApiError(409, "already_withdrawn", "This was assigned and then withdrawn. Use a new id");
