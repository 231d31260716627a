export interface IssuedPassword {
  loginId: string;
  name: string;
  class: string;
  password: string;
}

const STYLE = `
  body { font: 12pt system-ui, sans-serif; margin: 0; display: grid; grid-template-columns: 1fr 1fr }
  section { border: 1px dashed #737373; padding: 6mm; break-inside: avoid; overflow-wrap: anywhere }
  h2 { font-size: 15pt; margin: 0 }
  p { margin: 1mm 0 4mm; color: #525252 }
  dl { display: grid; grid-template-columns: 24mm 1fr; gap: 2mm; margin: 0; align-items: baseline }
  dd { font: bold 15pt ui-monospace, Consolas, monospace; margin: 0 }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A page of slips to print and cut apart, a class at a time. */
export function passwordSheet(academyName: string, issued: IssuedPassword[]): string {
  const slips = issued
    .toSorted((a, b) => a.class.localeCompare(b.class) || a.name.localeCompare(b.name))
    .map(
      (person) => `<section>
  <h2>${escapeHtml(person.name)}</h2>
  <p>${escapeHtml([academyName, person.class].filter(Boolean).join(" · "))}</p>
  <dl><dt>ID</dt><dd>${escapeHtml(person.loginId)}</dd><dt>Password</dt><dd>${escapeHtml(person.password)}</dd></dl>
</section>`,
    );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>English Homework sign-ins</title>
<style>${STYLE}
</style>
${slips.join("\n")}
</html>
`;
}
