const MEDIA_TYPES: Record<string, string> = {
  mp3: "audio/mpeg",
  m4a: "audio/mp4",
  wav: "audio/wav",
  webm: "audio/webm",
};

export function mediaTypeOf(fileName: string): string {
  return MEDIA_TYPES[fileName.slice(fileName.lastIndexOf(".") + 1)] ?? "application/octet-stream";
}

/** Undefined for anything but sound, such as a Wi-Fi portal's page. */
export function extensionOf(contentType: string): string | undefined {
  return Object.entries(MEDIA_TYPES).find(([, type]) => contentType.startsWith(type))?.[0];
}
