import type { Printable } from "@/types/printing";

const ID = "printed-pages";
const ONLY_THE_PAGES = `
  @page { size: A4; margin: 0 }
  #${ID} { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light }
    body > * { display: none !important }
    body > #${ID} { display: block !important }
  }`;

/** Opens the browser's print dialog, which can also save a PDF. Phones' browsers print no frames. */
export async function printPages({ title, style, body }: Printable): Promise<void> {
  removePrintedPages();
  const pages = Object.assign(document.createElement("div"), { id: ID });
  pages.innerHTML = `<style>${ONLY_THE_PAGES}</style>`;
  pages.attachShadow({ mode: "open" }).innerHTML = `<style>${style}</style>${body}`;
  document.body.append(pages);

  const appTitle = document.title;
  document.title = title;
  window.addEventListener("afterprint", () => (document.title = appTitle), { once: true });
  window.print();
}

/** Not done on `afterprint`, which a phone's browser fires while its preview still needs them. */
export function removePrintedPages(): void {
  document.getElementById(ID)?.remove();
}
