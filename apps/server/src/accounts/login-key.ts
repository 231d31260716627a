/** A login ID as it is compared. It stays text: `0042` is not `42`. */
export function loginKeyOf(loginId: string): string {
  return loginId.normalize("NFKC").trim().toLowerCase();
}
