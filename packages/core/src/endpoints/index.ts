// Every export here whose name ends in "Endpoints" becomes part of the typed API.
export * from "./accounts";
export * from "./assignments";
export * from "./classes";
export * from "./console";
export * from "./corrections";
export * from "./ending-work";
export * from "./endpoint";
export * from "./gradebook";
export * from "./imports";
export * from "./own-record";
export * from "./plans";
export * from "./progress";
export * from "./recordings";
export * from "./reports";
export * from "./speech";
export * from "./textbooks";
