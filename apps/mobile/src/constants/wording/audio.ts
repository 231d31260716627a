export const audio = {
  listen: "Listen",
  stop: "Stop",
  failed: "The sound didn't play. Check your connection and try again.",
};
