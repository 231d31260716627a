import { renderSVG } from "uqr";
import { escapeHtml } from "./html";

/** A new password, with what its owner needs to sign in. */
export interface Slip {
  loginId: string;
  name: string;
  class: string;
  password: string;
}

export type SlipWords = Record<"language" | "title" | "loginId" | "password" | "address", string>;

const STYLE = `
  @page { margin: 10mm }
  body { font: 12pt system-ui, sans-serif; margin: 0; display: grid; grid-template-columns: 1fr 1fr; color: #000; background: #fff }
  section { border: 1px dashed #737373; padding: 6mm; break-inside: avoid; word-break: keep-all; overflow-wrap: anywhere }
  h2 { font-size: 15pt; margin: 0 }
  p { margin: 1mm 0 4mm; color: #525252 }
  .code { float: right; width: 24mm; height: 24mm; margin: -3mm -3mm 1mm 2mm }
  dl { clear: both; display: grid; grid-template-columns: 20mm 1fr; gap: 2mm; margin: 0; align-items: baseline }
  dd { font: bold 12pt ui-monospace, Consolas, monospace; margin: 0 }
  dd.address { font: 9.5pt system-ui, sans-serif }`;

/** A page of slips to print and cut apart, a class at a time. */
export function slipsPage(
  academy: { name: string; address: string | null },
  slips: Slip[],
  words: SlipWords,
): string {
  const { address } = academy;
  const { compare } = new Intl.Collator(words.language);
  const row = (field: keyof SlipWords, value: string) =>
    `<dt>${escapeHtml(words[field])}</dt><dd class="${field}">${escapeHtml(value)}</dd>`;
  const sections = [...slips]
    .sort((a, b) => compare(a.class, b.class) || compare(a.name, b.name))
    .map(
      (slip) => `<section>
  ${address ? '<svg class="code"><use href="#code"/></svg>' : ""}
  <h2>${escapeHtml(slip.name)}</h2>
  <p>${escapeHtml([academy.name, slip.class].filter(Boolean).join(" · "))}</p>
  <dl>${row("loginId", slip.loginId)}${row("password", slip.password)}${address ? row("address", address) : ""}</dl>
</section>`,
    );
  // Drawn once, and used by every slip.
  const code =
    address && `<svg display="none"><g id="code">${renderSVG(address, { border: 4 })}</g></svg>`;
  return `<!doctype html>
<html lang="${escapeHtml(words.language)}">
<meta charset="utf-8">
<title>${escapeHtml(words.title)}</title>
<style>${STYLE}
</style>
${code ?? ""}
${sections.join("\n")}
</html>
`;
}
