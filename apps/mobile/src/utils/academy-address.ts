const ADDRESS = /^(?:https:\/\/)?((?:[a-z\d-]+\.)+[a-z\d-]+(?::\d{1,5})?)(?:\/\S*)?$/;

/** The HTTPS origin of an address as a parent types or pastes it. Any other scheme gives nothing. */
export function secureOriginOf(typed: string): string | undefined {
  const host = ADDRESS.exec(typed.trim().toLowerCase())?.[1];
  return host && `https://${host.replace(/:443$/, "")}`;
}

export const hostOf = (url: string): string => url.replace(/^https?:\/\//, "");
