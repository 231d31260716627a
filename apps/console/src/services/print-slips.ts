import { slipsPage, type Slip } from "@english-homework/core/slips";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";

const FRAME_ID = "slips";

/** Opens the browser's print dialog on a page of slips. */
export function printSlips(academy: { name: string; address: string | null }, slips: Slip[]): void {
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.title = t`Sign-in slips`;
  frame.hidden = true;
  frame.srcdoc = slipsPage(academy, slips, {
    language: i18n.locale,
    title: frame.title,
    loginId: t`ID`,
    password: t`Password`,
    address: t`Address`,
  });
  frame.onload = () => frame.contentWindow?.print();
  discardSlips();
  document.body.append(frame);
}

/** Takes the passwords out of the page. */
export function discardSlips(): void {
  document.getElementById(FRAME_ID)?.remove();
}
