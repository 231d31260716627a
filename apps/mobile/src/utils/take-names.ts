/** Starts the name of every take's audio in an assignment, so that they are pruned with it. */
export const assignmentTakesPrefix = (assignmentId: string): string => `take_${assignmentId}_`;
