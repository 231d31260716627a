/** A person as staff see them: `김민아 (Mina)`, or the one name that they have. */
export function fullName(person: { displayName: string; englishName?: string | null }): string {
  const { displayName, englishName } = person;
  return englishName && englishName !== displayName
    ? `${displayName} (${englishName})`
    : displayName;
}
