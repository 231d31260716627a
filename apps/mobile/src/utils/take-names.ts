/** Starts the name of every take's audio in an assignment, so that they are pruned with it. */
export const assignmentTakesPrefix = (assignmentId: string): string => `take_${assignmentId}_`;

export function takeAudioPrefix(assignmentId: string, sentenceId: string, practice: boolean) {
  const run = practice ? "practice" : "homework";
  return `${assignmentTakesPrefix(assignmentId)}${run}_${sentenceId}_`;
}
