import { t } from "@lingui/core/macro";
export function labelPage(language: string): void {
  document.documentElement.lang = language;
  document.title = t`English Homework`;
}
