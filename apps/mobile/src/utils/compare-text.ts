/** Orders days, instants and ids, which need no locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
