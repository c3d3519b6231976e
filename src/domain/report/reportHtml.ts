import { describeGameRest } from '../armCare/restLabels';
import {
    describeHalfInning,
    formatInningsPitched,
    formatStrikePercent,
    PITCH_RESULT_INITIALS,
    PITCH_RESULT_LABELS,
    PITCH_RESULTS,
} from '../labels';
import { getPitchLineKey } from '../lineKeys';
import type { LineScore } from '../lineScore';
import { getTeamColor, getTeamName, getTeamRuns, SIDES } from '../sides';
import { getSpeedValue } from '../speedSeries';
import { formatSpeed } from '../speedUnits';
import type { Game, PitchOutcome, PitchResult } from '../types';
import { html, type Markup } from './html';
import { ESTIMATE_FOOTNOTE, type GameReport, type PitchLogRow, type ReportLine, type ReportSection } from './reportModel';

interface Column {
    heading: string;
    getValue: (line: ReportLine) => string | number;
}

const OUTCOME_ABBREVIATIONS: Record<PitchOutcome, string> = { walk: 'BB', strikeout: 'K', hitByPitch: 'HBP' };

const COUNT_COLUMNS: Column[] = [
    { heading: 'Pitches', getValue: ({ totals }) => totals.pitchCount },
    { heading: 'Strike %', getValue: ({ totals }) => formatStrikePercent(totals) },
    { heading: 'Strikes', getValue: ({ totals }) => totals.strikeCount },
    { heading: 'Balls', getValue: ({ totals }) => totals.ballCount },
];

const GAME_COLUMNS: Column[] = [
    { heading: 'Fouls', getValue: ({ totals }) => totals.foulCount },
    { heading: 'In play', getValue: ({ totals }) => totals.inPlayCount },
    { heading: '1st-pitch strikes', getValue: (line) => line.firstPitchStrikePercent },
    { heading: 'IP', getValue: ({ totals }) => formatInningsPitched(totals.outCount) },
    { heading: 'K', getValue: ({ totals }) => totals.strikeoutCount },
    { heading: 'BB', getValue: ({ totals }) => totals.walkCount },
];

function listColumns({ game, unit, log }: GameReport): Column[] {
    const speedColumns: Column[] = [
        { heading: `Typical ${unit}`, getValue: ({ speed }) => formatSpeed(speed?.median, unit) },
        { heading: `Avg ${unit}`, getValue: ({ speed }) => formatSpeed(speed?.average, unit) },
        { heading: `Max ${unit}`, getValue: ({ speed }) => formatSpeed(speed?.max, unit) },
    ];
    const hasSpeeds = log.some(({ pitch }) => pitch.speedKph !== null);
    return [...COUNT_COLUMNS, ...(game.kind === 'game' ? GAME_COLUMNS : []), ...(hasSpeeds ? speedColumns : [])];
}

function renderScoreboard(game: Game, lineScore: LineScore, status: string): Markup {
    const [away, home] = SIDES.map(
        (side) =>
            html`<div class="team" style="border-color: ${getTeamColor(game, side)}">
                <span>${getTeamName(game, side)}</span><strong>${getTeamRuns(lineScore, side)}</strong>
            </div>`,
    );
    const rows = SIDES.map(
        (side) =>
            html`<tr>
                <td>${getTeamName(game, side)}</td>
                ${lineScore.innings.map((inning) => html`<td>${inning[side]}</td>`)}
                <td>${getTeamRuns(lineScore, side)}</td>
            </tr>`,
    );
    return html`<div class="score">${away ?? null}<span class="status">${status}</span>${home ?? null}</div>
        <table class="line-score">
            <tr>
                <th></th>
                ${lineScore.innings.map(({ inning }) => html`<th>${inning}</th>`)}
                <th>R</th>
            </tr>
            ${rows}
        </table>`;
}

function renderTable({ title, lines }: ReportSection, columns: Column[]): Markup {
    const rows = lines.map(
        (line) =>
            html`<tr>
                <td>${line.name}${line.rest && html`<small>${describeGameRest(line.rest)}</small>`}</td>
                ${columns.map((column) => html`<td>${column.getValue(line)}</td>`)}
            </tr>`,
    );
    return html`<section>
        <h2>${title}</h2>
        <table class="lines">
            <thead>
                <tr>
                    <th>Pitcher</th>
                    ${columns.map((column) => html`<th>${column.heading}</th>`)}
                </tr>
            </thead>
            ${rows}
        </table>
    </section>`;
}

function renderInningTable(sections: ReportSection[]): Markup {
    const lines = sections.flatMap((section) => section.lines).map((line) => ({ ...line, rest: null }));
    const innings = new Set(lines.flatMap((line) => line.pitchesByInning.map(({ inning }) => inning)));
    const inningColumns = [...innings]
        .sort((a, b) => a - b)
        .map((inning): Column => ({
            heading: String(inning),
            getValue: (line) => line.pitchesByInning.find((entry) => entry.inning === inning)?.pitchCount ?? '',
        }));
    const totalColumn: Column = { heading: 'Total', getValue: ({ totals }) => totals.pitchCount };
    return renderTable({ title: 'Pitches by inning', lines }, [totalColumn, ...inningColumns]);
}

function renderPitch(result: PitchResult, caption: string): Markup {
    return html`<span class="pitch"><i class="${result}">${PITCH_RESULT_INITIALS[result]}</i>${caption}</span>`;
}

/** Splits the log wherever the half-inning or the pitcher changes. */
function splitIntoStints(log: PitchLogRow[]): { firstRow: PitchLogRow; rows: PitchLogRow[] }[] {
    const getStintKey = ({ pitch }: PitchLogRow): string => `${pitch.inning}:${pitch.half}:${getPitchLineKey(pitch)}`;
    const stints: ReturnType<typeof splitIntoStints> = [];
    for (const row of log) {
        const stint = stints.at(-1);
        if (stint && getStintKey(stint.firstRow) === getStintKey(row)) stint.rows.push(row);
        else stints.push({ firstRow: row, rows: [row] });
    }
    return stints;
}

function renderPitchLog({ game, log, unit }: GameReport): Markup {
    const stints = splitIntoStints(log).map(({ firstRow, rows }) => {
        const halfInning = game.kind === 'game' && `${describeHalfInning(firstRow.pitch.inning, firstRow.pitch.half)}, `;
        const pitches = rows.map(({ pitch }) => {
            const speed = getSpeedValue(pitch);
            const captions = [pitch.outcome && OUTCOME_ABBREVIATIONS[pitch.outcome], speed && formatSpeed(speed, unit)];
            return renderPitch(pitch.result, captions.filter(Boolean).join(' '));
        });
        const pitchRange = `${firstRow.linePitchNumber}–${firstRow.linePitchNumber + rows.length - 1}`;
        return html`<div class="stint">
            <div>${firstRow.lineName}<small>${halfInning}pitches ${pitchRange}</small></div>
            <div class="pitches">${pitches}</div>
        </div>`;
    });
    return html`<h2>Pitch log</h2>
        <div class="pitches legend">
            ${PITCH_RESULTS[game.kind].map((result) => renderPitch(result, PITCH_RESULT_LABELS[result]))}
        </div>
        ${stints}`;
}

/** `styleSheet` is trusted CSS. */
export function formatReportHtml(report: GameReport, styleSheet: string): string {
    const { game, lineScore, sections, log } = report;
    return html`<!DOCTYPE html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${report.title}</title>
                ${{ markup: `<style>${styleSheet}</style>` }}
            </head>
            <body>
                <header>
                    <div class="brand">Moundside</div>
                    <h1>${report.title}</h1>
                    <p>${report.subtitle}</p>
                    ${lineScore && renderScoreboard(game, lineScore, report.status)}
                </header>
                ${sections.map((section) => renderTable(section, listColumns(report)))}
                ${report.hasEstimates && html`<p class="note">${ESTIMATE_FOOTNOTE} Typical is the median.</p>`}
                ${lineScore && log.length > 0 && renderInningTable(sections)}
                ${log.length > 0 ? renderPitchLog(report) : html`<p class="note">No pitches were counted.</p>`}
            </body>
        </html>`.markup;
}
