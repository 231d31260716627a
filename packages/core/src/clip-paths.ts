/** The clip of one of a sentence's `splitWords`. Like the sentence's own, it changes with the text. */
export function wordAudioPath({ audioPath }: { audioPath: string }, index: number): string {
  return audioPath.replace("/audio", `/words/${index}/audio`);
}

/** Asks for a clip that nobody is waiting to hear, so that it yields to those that someone is. */
export const forLater = (audioPath: string): string =>
  `${audioPath}${audioPath.includes("?") ? "&" : "?"}for=later`;
