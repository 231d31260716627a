/** For A4 paper, so always light. Nothing has a fixed height, and so no text can be cut off. */
export const PAGE_STYLE = `
  .page { box-sizing: border-box; padding: 13mm 16mm 0; break-after: page; color: #171717;
    background: #fff; overflow-wrap: anywhere; word-break: keep-all;
    font: 10pt/1.45 Inter, -apple-system, "Apple SD Gothic Neo", "Noto Sans KR", "Noto Sans CJK KR",
      "Malgun Gothic", Roboto, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact }
  .page:last-child { break-after: auto }
  .page * { box-sizing: border-box }
  h1, h2, p, ul, dl, dd { margin: 0; padding: 0 }
  ul { list-style: none }
  .quiet { color: #525252; font-size: 9pt; font-weight: 400 }
  .spread { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm }
  .spread > .quiet { flex: none }

  .masthead { border-bottom: 0.6mm solid #171717; padding-bottom: 2.5mm; font-weight: 700; font-size: 11pt }
  h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.02em; margin: 6mm 0 1mm }
  h1.long { font-size: 14pt }
  h2 { font-size: 11pt }
  section { margin-top: 5mm; break-inside: avoid }
  section > :first-child { margin-bottom: 2mm }

  .figures { display: flex; gap: 3mm; margin-top: 5mm }
  .figures div { flex: 1; background: #f5f5f5; border-radius: 3mm; padding: 3mm 4mm }
  .figures dd { font-size: 19pt; line-height: 1.25; font-weight: 700; letter-spacing: -0.02em }
  .figures dd .quiet { display: inline-block; letter-spacing: 0 }

  .skill { display: flex; align-items: center; gap: 4mm; height: 6.8mm; border-top: 0.2mm solid #e5e5e5 }
  .skill .name { width: 28mm }
  .skill .bar { flex: 1; height: 2.4mm; border-radius: 1.2mm; background: #e5e5e5 }
  .skill .bar div { height: 100%; border-radius: inherit; background: #171717 }
  .skill b { width: 9mm; text-align: right; font-size: 11pt }
  .skill .quiet { width: 34mm }
  .skill .up { color: #15803d; font-weight: 600 }
  svg { display: block; width: 100% }

  .practice { display: flex; gap: 8mm }
  .practice > * { flex: 2; min-width: 0 }
  .practice > .sentences { flex: 3 }
  .practice li { padding: 0.9mm 0; border-top: 0.2mm solid #e5e5e5; line-height: 1.3 }
  .practice b { font-weight: 600 }
  .sentences li b { display: block }

  .comment { border-left: 1mm solid #ffab00; background: #f5f5f5; border-radius: 0 3mm 3mm 0;
    padding: 3mm 4mm; white-space: pre-line }
  .comment.long { font-size: 9pt; line-height: 1.35 }
  footer { margin-top: 5mm; padding-top: 2.5mm; border-top: 0.2mm solid #e5e5e5 }
`;
