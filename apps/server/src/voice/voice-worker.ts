import { encodeMp3 } from "../audio/make-playable";
import type { Utterance } from "../textbooks/utterance";
import type { Voice } from "../voice-choice";
import { serveTasks } from "../workers/serve-tasks";
import { speak, type Synthesiser } from "./speak";

let natural: Synthesiser | undefined;

const tasks = {
  /** Given no voice, it uses the packaged one. */
  async speakAsMp3(utterance: Utterance, voice?: Voice) {
    if (voice?.name !== "natural") return encodeMp3(await speak(utterance));
    natural ??= await (await import("./natural/kokoro")).loadKokoro(voice.folder);
    return encodeMp3(await speak(utterance, natural));
  },
};
export type VoiceTasks = typeof tasks;

serveTasks(tasks);
