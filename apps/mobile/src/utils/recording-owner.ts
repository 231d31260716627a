import { fullName, type Recording } from "@english-homework/core";

export const ownerNameOf = ({ studentName, studentEnglishName }: Recording) =>
  fullName({ displayName: studentName, englishName: studentEnglishName });
