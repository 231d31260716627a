/** The only formats that are stored and served: iOS, Android and browsers all play them. */
export const CONTENT_TYPES = { mp3: "audio/mpeg", m4a: "audio/mp4", wav: "audio/wav" } as const;
export type PlayableExtension = keyof typeof CONTENT_TYPES;

export interface PlayableAudio {
  bytes: Uint8Array;
  extension: PlayableExtension;
}

const isPlayable = (extension: string): extension is PlayableExtension =>
  Object.hasOwn(CONTENT_TYPES, extension);

export function extensionOf(key: string): PlayableExtension {
  const extension = key.slice(key.lastIndexOf(".") + 1);
  if (!isPlayable(extension)) throw new Error(`${key} does not name a playable file`);
  return extension;
}
