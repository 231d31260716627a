import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

// Follows the module's AudioModule and AudioRecorder, in Swift for iOS and in Kotlin for Android.

type Permission = "granted" | "denied" | "undetermined";
type Listener = (status: Record<string, unknown>) => void;

export const { RecordingPresets } = jest.requireActual("expo-audio/src/RecordingConstants");

const isIos = Platform.OS === "ios";
const DEFAULT_MODE = { allowsRecording: false, playsInSilentMode: !isIos };
const recordingFolder = () => new Directory(Paths.cache, "Audio");
let filesMade = 0;

const initialState = () => ({
  permission: "undetermined" as Permission,
  /** What the user taps in the system's prompt. */
  answer: "granted" as Permission,
  prompts: 0,
  mode: DEFAULT_MODE,
  /** The contents of the next recording. */
  sound: "" as string | Uint8Array,
  /** Makes that step throw. */
  failAt: null as "prepare" | "record" | "stop" | null,
  recorders: [] as Recorder[],
  players: [] as Player[],
});

export const phoneAudio = {
  ...initialState(),
  /** Whether any recorder holds the microphone. */
  isListening: () => phoneAudio.recorders.some(({ state }) => state !== "idle"),
  temporaryFiles: () => (recordingFolder().exists ? recordingFolder().list() : []),
  reset() {
    Object.assign(phoneAudio, initialState());
    if (recordingFolder().exists) recordingFolder().delete();
  },
};

class SharedObject {
  private listeners = new Set<Listener>();
  released = false;

  addListener(_event: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(status: Record<string, unknown>) {
    if (!this.released) this.listeners.forEach((listener) => listener(status));
  }

  protected checkAlive() {
    if (this.released) throw new Error("Cannot use shared object that was already released");
  }

  release() {
    this.released = true;
  }
}

class Recorder extends SharedObject {
  state: "idle" | "prepared" | "recording" | "paused" = "idle";
  private path = "";

  constructor(readonly options: { extension: string }) {
    super();
    // iOS names its file once, and Android at each prepare.
    if (isIos) this.nameFile();
    phoneAudio.recorders.push(this);
  }

  get uri() {
    this.checkAlive();
    return this.path;
  }

  get isRecording() {
    this.checkAlive();
    return this.state === "recording";
  }

  /** As iOS does for an alarm or Siri, with no event. It resumes afterwards, also with none. */
  interruptFor(milliseconds: number) {
    this.state = "paused";
    setTimeout(() => this.state === "paused" && (this.state = "recording"), milliseconds);
  }

  private nameFile() {
    this.path = new File(
      recordingFolder(),
      `recording-${++filesMade}${this.options.extension}`,
    ).uri;
  }

  private check(step: typeof phoneAudio.failAt) {
    this.checkAlive();
    const needsPermission = !isIos || step !== "prepare";
    if (needsPermission && phoneAudio.permission !== "granted") throw new Error("No permission");
    if (phoneAudio.failAt === step) throw new Error(`Failed to ${step}`);
  }

  async prepareToRecordAsync() {
    this.check("prepare");
    if (!isIos && this.state !== "idle") throw new Error("Already prepared");
    if (!isIos) this.nameFile();
    new File(this.path).create({ intermediates: true, overwrite: true });
    this.state = "prepared";
  }

  record() {
    this.check("record");
    if (isIos && !phoneAudio.mode.allowsRecording) throw new Error("Recording not allowed on iOS");
    if (this.state === "prepared") this.state = "recording";
  }

  async stop() {
    this.check("stop");
    if (this.state === "recording") new File(this.path).write(phoneAudio.sound);
    this.state = "idle";
    setImmediate(() =>
      this.emit({ isFinished: true, hasError: false, error: null, url: this.path }),
    );
  }

  /** As when the media server dies. The recorder goes on holding the microphone. */
  crash() {
    this.emit({
      isFinished: true,
      hasError: true,
      error: "The media server has crashed",
      url: null,
    });
  }

  override release() {
    this.state = "idle";
    super.release();
  }
}

class Player extends SharedObject {
  playing = false;
  shouldCorrectPitch = false;
  /** What is heard. iOS settles the pitch when the rate is set. */
  pace = { rate: 1, keepsPitch: true };

  constructor(readonly uri: string) {
    super();
  }

  setPlaybackRate(rate: number) {
    this.checkAlive();
    this.pace = { rate, keepsPitch: this.shouldCorrectPitch };
  }

  play() {
    this.checkAlive();
    const missing = this.uri.startsWith("file:") && !new File(this.uri).exists;
    this.playing = !missing;
    void Promise.resolve().then(() =>
      this.emit({ isLoaded: !missing, error: missing ? "No such file" : null }),
    );
  }

  /** The sound reaches its end. */
  finish() {
    this.playing = false;
    this.emit({ isLoaded: true, didJustFinish: true });
  }

  pause() {
    this.checkAlive();
    this.playing = false;
  }

  remove() {
    this.checkAlive();
  }
}

export const AudioModule = { AudioRecorder: Recorder };

export function createAudioPlayer(uri: string) {
  const player = new Player(uri);
  phoneAudio.players.push(player);
  return player;
}

/** A field that is left out goes back to its default. */
export async function setAudioModeAsync(given: Partial<typeof DEFAULT_MODE>) {
  const mode = { ...DEFAULT_MODE, ...given };
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error("Impossible audio mode");
  phoneAudio.mode = mode;
}

export const getRecordingPermissionsAsync = async () => ({ status: phoneAudio.permission });

/** iOS prompts only once, and Android again after a first refusal. */
export const requestRecordingPermissionsAsync = jest.fn(async () => {
  const { permission, prompts } = phoneAudio;
  if (permission === "undetermined" || (!isIos && permission === "denied" && prompts < 2)) {
    phoneAudio.prompts++;
    phoneAudio.permission = phoneAudio.answer;
  }
  return getRecordingPermissionsAsync();
});
