import { LIGHT_COLORS, palette, PITCH_RESULT_COLORS } from './palette';

const pitchResultRules = Object.entries(PITCH_RESULT_COLORS)
    .map(([result, { background, foreground }]) => `.${result} { background: ${background}; color: ${foreground}; }`)
    .join('\n');

/** The CSS of the PDF report. It uses system fonts, because the print engine cannot load the app's bundled ones. */
export const PRINT_STYLE_SHEET = `
@page { margin: 36px; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${LIGHT_COLORS.text}; font: 12px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
header { padding: 20px 24px; border-radius: 14px; background: ${palette.navy}; color: ${palette.chalk}; }
header p { margin: 0; color: ${palette.slate300}; }
h1 { margin: 2px 0; font-size: 24px; overflow-wrap: anywhere; }
h2, .brand, .status { font-size: 11px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
h2 { margin: 20px 0 6px; color: ${palette.slate600}; break-after: avoid; }
small { display: block; color: ${LIGHT_COLORS.muted}; font-size: 10px; font-weight: 400; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
section, tr, .stint { break-inside: avoid; }
th, td { padding: 6px 4px; text-align: center; }
th:first-child, td:first-child { width: 26%; font-weight: 700; text-align: left; overflow-wrap: anywhere; }
.brand { color: ${palette.amber}; }
.score { display: flex; align-items: center; gap: 16px; margin: 16px 0 8px; }
.team { display: flex; flex: 1; align-items: center; justify-content: space-between; gap: 8px; padding: 6px 16px; }
.team { border-left: 6px solid; border-radius: 8px; background: ${palette.navyPanel}; font-size: 16px; font-weight: 700; }
.team strong { font-size: 40px; }
.line-score th { color: ${palette.slate300}; font-size: 10px; }
.line-score td { padding: 3px 4px; font-size: 14px; }
.line-score td:last-child { color: ${palette.amber}; font-weight: 700; }
.lines th { background: ${palette.slate50}; color: ${LIGHT_COLORS.muted}; font-size: 10px; }
.lines td, .stint { border-bottom: 1px solid ${palette.slate100}; }
.lines td:nth-child(2) { font-size: 14px; font-weight: 700; }
.note { color: ${LIGHT_COLORS.muted}; font-size: 11px; }
.stint { display: grid; grid-template-columns: 26% 1fr; align-items: center; gap: 8px; padding: 5px 4px; font-weight: 700; }
.pitches { display: flex; flex-wrap: wrap; gap: 4px 5px; }
.legend { gap: 12px; padding: 0 4px 6px; break-after: avoid; }
.pitch { display: inline-flex; align-items: center; gap: 3px; font-size: 10px; font-weight: 400; white-space: nowrap; }
.pitch i { width: 16px; border-radius: 8px; font-size: 9px; font-style: normal; font-weight: 700; line-height: 16px; text-align: center; }
${pitchResultRules}
`;
