// A phone shows its splash screen while the app starts. Only the web build has a preview.

export const isPreviewShown = (): boolean => false;
export const hidePreview = (): void => {};
export const savePreview: (userId: string, validMs: number) => void = () => {};
export const forgetPreview = (): void => {};
