export const builtInServer = window.location.origin;
