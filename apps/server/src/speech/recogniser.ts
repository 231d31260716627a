import type { Recognition } from "@english-homework/core";
import { examine } from "./examine";
import { judge } from "./judge";
import judgement from "./judgement.json";
import { createListener } from "./listener";
import { loadMoonshine, type Hearing, type Moonshine } from "./moonshine";
import { loadSpeechDetector, type SpeechDetector } from "./speech-detector";
import { FRAME_SAMPLES, stretchesOf } from "./stretches";
import { hideUnsuitable } from "./unsuitable-words";

/** What was said in 16 kHz audio by someone asked to read `sentence`. Empty for no speech. */
type Recogniser = (samples: Float32Array, sentence: string) => Promise<Recognition>;

export async function hearSpeech(samples: Float32Array, detect: SpeechDetector, hear: Moonshine) {
  const stretches: Hearing[] = [];
  for (const { start, end } of stretchesOf(await detect(samples))) {
    stretches.push(await hear(samples.slice(start * FRAME_SAMPLES, end * FRAME_SAMPLES)));
  }
  return stretches;
}

export async function loadRecogniser(): Promise<Recogniser> {
  const detect = await loadSpeechDetector();
  const hear = await loadMoonshine();
  const listen = await createListener(hear);

  return async (samples, sentence) => {
    const listening = await listen(await hearSpeech(samples, detect, hear), sentence);
    if (listening.transcript === "") return { recognisedText: "", unclearWords: [] };
    const { recognisedText, unclearWords } = judge(examine(sentence, listening), judgement);
    return { recognisedText: hideUnsuitable(recognisedText, sentence), unclearWords };
  };
}
