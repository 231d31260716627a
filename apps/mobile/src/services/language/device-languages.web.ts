// Expo's module also works out each locale's numbers and units, which slows the start.
export const deviceLanguages = (): string[] =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ""));
