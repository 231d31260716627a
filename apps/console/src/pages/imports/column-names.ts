import type { RosterColumn, TextbookColumn } from "@english-homework/core";
import { t } from "@lingui/core/macro";

const NAMES: Record<RosterColumn | TextbookColumn, () => string> = {
  loginId: () => t`ID`,
  name: () => t`Name`,
  englishName: () => t`English name`,
  role: () => t`Role`,
  class: () => t`Class`,
  password: () => t`Password`,
  status: () => t`Status`,
  textbook: () => t`Textbook`,
  unit: () => t`Unit`,
  type: () => t`Type`,
  english: () => t({ message: "English", context: "column" }),
  translation: () => t`Translation`,
  example: () => t`Example`,
  exampleTranslation: () => t`Example's translation`,
  alternatives: () => t`Alternatives`,
  sayAs: () => t`Pronunciation`,
  audio: () => t`Audio file`,
};

export function columnName(column: string): string {
  return column in NAMES ? NAMES[column as keyof typeof NAMES]() : column;
}
