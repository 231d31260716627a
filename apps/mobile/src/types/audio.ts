/** One user's sounds on this device. Names are flat and end in the format's extension. */
export interface AudioFiles {
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Copies in a sound that is already on the device, such as a recorder's. */
  keep(name: string, sourceUri: string): Promise<void>;
  /** An address that plays until the file is removed, or null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  /** The file as this platform's FormData takes it. */
  uploadPart(name: string): Promise<Blob>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  wipe(): Promise<void>;
}

export interface Sound {
  /** Resolves when the sound can be heard, and rejects if it cannot be loaded. */
  started: Promise<void>;
  stop(): void;
}
