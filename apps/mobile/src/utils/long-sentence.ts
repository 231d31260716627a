/** Beyond this many characters a sentence is set smaller, or it would fill a small phone. */
const LONG_SENTENCE = 48;

export const isLongSentence = (sentence: string): boolean => sentence.length > LONG_SENTENCE;
