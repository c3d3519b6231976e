import {
    MARK_LAMP_RADIUS,
    MARK_LAMP_STROKE_WIDTH,
    MARK_LAMPS,
    MARK_PLATE_PATH,
    MARK_PLATE_STROKE_WIDTH,
    MARK_SIZE,
} from './markGeometry';
import { LIGHT_COLORS, palette, PITCH_RESULT_COLORS } from './palette';

const pitchResultRules = Object.entries(PITCH_RESULT_COLORS)
    .map(([result, { background, foreground }]) => `.${result} { background: ${background}; color: ${foreground}; }`)
    .join('\n');

const lampElements = MARK_LAMPS.map(
    ({ x, y, isLit }) => `<circle cx="${x}" cy="${y}" r="${MARK_LAMP_RADIUS}" fill="${isLit ? palette.amber : 'none'}"/>`,
);
const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
<path d="${MARK_PLATE_PATH}" fill="none" stroke="${palette.chalk}" stroke-width="${MARK_PLATE_STROKE_WIDTH}" stroke-linejoin="round"/>
<g stroke="${palette.amber}" stroke-width="${MARK_LAMP_STROKE_WIDTH}">${lampElements.join('')}</g></svg>`;

/**
 * The CSS of the PDF report. It uses system fonts, because the print engine cannot load the app's bundled ones.
 * Lengths are in rem, because a Letter page is 816 px wide on Android and 612 px wide on iOS.
 */
export const PRINT_STYLE_SHEET = `
@page { margin: 36px; }
html { font-size: 12px; -webkit-text-size-adjust: none; }
@media (max-width: 640px) { html { font-size: 9px; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${LIGHT_COLORS.text}; font: 1rem/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1, h3, .team span, td:first-child { overflow-wrap: anywhere; }
h1 { margin: 0 0 0.2rem; font-size: 1.9rem; line-height: 1.15; }
h2, .brand, .status { font-size: 0.95rem; font-weight: 700; letter-spacing: 0.08rem; text-transform: uppercase; }
h2 { margin: 1.6rem 0 0.5rem; color: ${palette.slate600}; }
h3 { margin: 0.9rem 0.4rem 0.2rem; color: ${LIGHT_COLORS.text}; font-size: 1rem; }
h2, h3, .legend { break-after: avoid; }
section, tr, .log-row { break-inside: avoid; }
small, .note, .legend { color: ${LIGHT_COLORS.muted}; font-size: 0.87rem; font-weight: 400; }
small { display: block; }
.resting { color: ${LIGHT_COLORS.onWarning}; font-weight: 700; }
.note { margin: 0.6rem 0.4rem 0; break-before: avoid; }

header { padding: 1.6rem 1.8rem; border-radius: 1.2rem; background: ${palette.navy}; color: ${palette.chalk}; }
header p { margin: 0; color: ${palette.slate300}; }
.brand { float: right; margin-left: 2rem; padding-left: 2.5rem; line-height: 2rem; }
.brand { background: url("data:image/svg+xml,${encodeURIComponent(markSvg)}") left / 2rem no-repeat; }
.score { display: flex; align-items: center; gap: 1.3rem; margin: 1.2rem 0 0.8rem; }
.team { display: flex; flex: 1; align-items: center; gap: 0.8rem; padding: 0.3rem 1.2rem; }
.team { border-radius: 0.8rem; background: ${palette.navyPanel}; font-size: 1.3rem; font-weight: 700; }
.team i { width: 0.5rem; height: 2rem; border-radius: 0.25rem; outline: 1px solid ${palette.slate600}; }
.team span { flex: 1; }
.team strong { font-size: 3.2rem; }
.runs { color: ${palette.amber}; font-weight: 700; }

table { border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 0.4rem 0.2rem; text-align: center; }
th { font-size: 0.87rem; }
th:first-child, td:first-child { width: 15rem; padding-left: 0.4rem; font-weight: 700; text-align: left; }
.line-score th { padding-block: 0.2rem; color: ${palette.slate300}; }
.line-score td { padding-block: 0.2rem; font-size: 1.1rem; }
.line-score th + th { width: 2.7rem; }
.lines { width: 100%; table-layout: fixed; }
.lines th { background: ${palette.slate50}; color: ${LIGHT_COLORS.muted}; }
.lines td, .log-row { border-bottom: 1px solid ${palette.slate100}; }
.total { width: 4.6rem; }
td.total { font-size: 1.15rem; font-weight: 700; }
.inning { width: 2.75rem; }
.plot { width: 32rem; padding-inline: 1rem; }
.bullpen .plot { width: 15rem; }
.axis { display: flex; justify-content: space-between; }
.track { position: relative; height: 1.2rem; border-radius: 0.3rem; background: ${palette.slate50}; }
.track i { position: absolute; top: 0.3rem; width: 0.6rem; height: 0.6rem; margin-left: -0.3rem; border-radius: 0.3rem; }
.track i { background: ${palette.slate600}; opacity: 0.55; }
.track .median { top: -0.15rem; width: 0.26rem; height: 1.5rem; margin-left: -0.13rem; background: ${LIGHT_COLORS.chartLine}; opacity: 1; }

.legend, .legend span { display: flex; flex-wrap: wrap; align-items: center; gap: 0.3rem; }
.legend { column-gap: 1rem; padding: 0 0.4rem 0.3rem; }
.log-row { display: grid; grid-template-columns: 11.5rem 1fr; align-items: center; gap: 0.6rem; padding: 0.3rem 0.4rem; }
.log-row { color: ${LIGHT_COLORS.muted}; font-size: 0.9rem; }
.log-row h3 { margin: 0; }
.log-row.bullpen { grid-template-columns: 14.6rem 1fr; }
.pitches, .batter { display: flex; flex-wrap: wrap; gap: 0.3rem 0.5rem; }
.batter { column-gap: 0.15rem; padding: 0.2rem; border: 1px solid ${palette.slate200}; border-radius: 0.5rem; }
.pitch { display: flex; flex-direction: column; align-items: center; font-size: 0.8rem; }
.bullpen .pitch { width: 2.5rem; }
.speed { padding: 0 0.15rem; }
.result { width: 1.35rem; border-radius: 50%; font-style: normal; text-align: center; }
.result, .outcome { font-size: 0.8rem; font-weight: 700; line-height: 1.35rem; }
.outcome { padding: 0 0.2rem; color: ${LIGHT_COLORS.text}; }
${pitchResultRules}
`;
