/** A phone has no page to label. */
export const labelPage: (language: string) => void = () => undefined;
