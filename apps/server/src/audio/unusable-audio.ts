const MESSAGES = {
  audio_empty: "The audio is empty",
  audio_unreadable: "The file is not AAC, Opus, MP3 or WAV audio, or it is damaged",
  audio_truncated: "The audio file is incomplete",
  audio_too_long: "The audio is too long",
};
type AudioFault = keyof typeof MESSAGES;

export class UnusableAudio extends Error {
  constructor(
    readonly code: AudioFault,
    message = MESSAGES[code],
  ) {
    super(message);
  }

  static longerThan(seconds: number): UnusableAudio {
    return new UnusableAudio("audio_too_long", `The audio is longer than ${seconds} seconds`);
  }

  /** An error keeps its fields but loses its class on the way back from a worker. */
  static is(error: unknown): error is UnusableAudio {
    return error instanceof Error && "code" in error && Object.hasOwn(MESSAGES, `${error.code}`);
  }
}
