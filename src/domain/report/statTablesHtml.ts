import { describeGameRest } from '../armCare/restLabels';
import { formatInningsPitched, formatStrikePercent } from '../labels';
import { convertFromKph, formatSpeed } from '../speedUnits';
import type { SpeedUnit } from '../types';
import { html, type Markup } from './html';
import { ESTIMATE_FOOTNOTE, STRIKE_PERCENT_FOOTNOTE, type GameReport, type ReportLine } from './reportModel';

interface Column {
    heading: Markup | string | number;
    getValue: (line: ReportLine) => Markup | string | number;
    className?: 'total' | 'plot' | 'inning';
}

const MAX_INNINGS_PER_TABLE = 15;
const SPEED_AXIS_STEP = 5;

const NAME_COLUMN: Column = { heading: 'Pitcher', getValue: ({ name }) => name };

const NAME_AND_REST_COLUMN: Column = {
    heading: 'Pitcher',
    getValue: ({ name, rest }) =>
        html`${name}${rest && html`<small class="${rest.eligibleDate && 'resting'}">${describeGameRest(rest)}</small>`}`,
};

const COUNT_COLUMNS: Column[] = [
    { heading: 'Pitches', getValue: ({ totals }) => totals.pitchCount, className: 'total' },
    { heading: 'Strikes', getValue: ({ totals }) => totals.strikeCount },
    { heading: 'Balls', getValue: ({ totals }) => totals.ballCount },
];

const STRIKE_PERCENT_COLUMN: Column = { heading: 'Strike %', getValue: ({ totals }) => formatStrikePercent(totals) };

const GAME_COLUMNS: Column[] = [
    NAME_AND_REST_COLUMN,
    ...COUNT_COLUMNS,
    { heading: 'Fouls', getValue: ({ totals }) => totals.foulCount },
    { heading: 'In play', getValue: ({ totals }) => totals.inPlayCount },
    STRIKE_PERCENT_COLUMN,
    { heading: '1st-pitch strikes', getValue: (line) => line.firstPitchStrikePercent },
    { heading: 'IP', getValue: ({ totals }) => formatInningsPitched(totals.outCount) },
    { heading: 'K', getValue: ({ totals }) => totals.strikeoutCount },
    { heading: 'BB', getValue: ({ totals }) => totals.walkCount },
];

/** Splits `innings` into groups that each fit the page width. */
export function splitInnings<Inning>(innings: Inning[]): Inning[][] {
    return Array.from({ length: Math.ceil(innings.length / MAX_INNINGS_PER_TABLE) }, (_group, index) =>
        innings.slice(index * MAX_INNINGS_PER_TABLE, (index + 1) * MAX_INNINGS_PER_TABLE),
    );
}

function renderTable(title: string, lines: ReportLine[], columns: Column[]): Markup {
    const rows = lines.map(
        (line) =>
            html`<tr>
                ${columns.map(({ getValue, className = '' }) => html`<td class="${className}">${getValue(line)}</td>`)}
            </tr>`,
    );
    return html`<h2>${title}</h2>
        <table class="lines">
            <thead>
                <tr>
                    ${columns.map(({ heading, className = '' }) => html`<th class="${className}">${heading}</th>`)}
                </tr>
            </thead>
            ${rows}
        </table>`;
}

/** Plots each speed of a line, and a bar at its median, on an axis that all of `lines` share. */
function createSpeedPlotColumn(lines: ReportLine[], unit: SpeedUnit): Column {
    const speeds = lines.flatMap((line) => line.speeds.speedsKph).map((speedKph) => convertFromKph(speedKph, unit));
    const axisMin = Math.floor((Math.min(...speeds) - 1) / SPEED_AXIS_STEP) * SPEED_AXIS_STEP;
    const axisMax = Math.ceil((Math.max(...speeds) + 1) / SPEED_AXIS_STEP) * SPEED_AXIS_STEP;
    const formatOffset = (speedKph: number): string =>
        `${(((convertFromKph(speedKph, unit) - axisMin) * 100) / (axisMax - axisMin)).toFixed(1)}%`;
    return {
        className: 'plot',
        heading: html`<div class="axis"><span>${axisMin}</span> Each reading <span>${axisMax}</span></div>`,
        getValue: ({ speeds: { speedsKph }, speed }) =>
            html`<div class="track">
                ${speedsKph.map((speedKph) => html`<i style="left: ${formatOffset(speedKph)}"></i>`)}
                ${speed && html`<i class="median" style="left: ${formatOffset(speed.median.speedKph)}"></i>`}
            </div>`,
    };
}

function listSpeedColumns(lines: ReportLine[], unit: SpeedUnit): Column[] {
    return [
        { heading: `Typical ${unit}`, getValue: ({ speed }) => formatSpeed(speed?.median, unit), className: 'total' },
        { heading: 'Max', getValue: ({ speed }) => formatSpeed(speed?.max, unit) },
        { heading: 'Avg', getValue: ({ speed }) => formatSpeed(speed?.average, unit) },
        createSpeedPlotColumn(lines, unit),
    ];
}

function renderInningTables(lines: ReportLine[]): Markup[] {
    const innings = new Set(lines.flatMap((line) => line.pitchesByInning.map(({ inning }) => inning)));
    const totalColumn: Column = { heading: 'Total', getValue: ({ totals }) => totals.pitchCount, className: 'total' };
    // It takes the remaining width, which keeps the innings of a short game next to the names.
    const spacerColumn: Column = { heading: '', getValue: () => '' };
    return splitInnings([...innings].sort((a, b) => a - b)).map((inningGroup) => {
        const inningColumns = inningGroup.map((inning): Column => ({
            heading: inning,
            getValue: (line) => line.pitchesByInning.find((entry) => entry.inning === inning)?.pitchCount ?? '',
            className: 'inning',
        }));
        return renderTable('Pitches by inning', lines, [NAME_COLUMN, totalColumn, ...inningColumns, spacerColumn]);
    });
}

/** A bullpen gets one table, so that a tryout's pitchers compare side by side. */
export function renderStatTables({ game, sections, unit, hasEstimates }: GameReport): Markup | null {
    const lines = sections.flatMap((section) => section.lines);
    if (lines.length === 0) return null;

    const linesWithSpeed = lines.filter(({ speed }) => speed !== null);
    const hasSpeeds = linesWithSpeed.length > 0;
    const speedColumns = hasSpeeds ? listSpeedColumns(linesWithSpeed, unit) : [];
    const speedNote =
        hasSpeeds && html`<p class="note">Typical is the median, drawn as a bar. ${hasEstimates && ESTIMATE_FOOTNOTE}</p>`;
    if (game.kind === 'bullpen') {
        const columns = [NAME_AND_REST_COLUMN, ...COUNT_COLUMNS, STRIKE_PERCENT_COLUMN, ...speedColumns];
        return html`<div class="bullpen">${renderTable('Pitching', lines, columns)}${speedNote}</div>`;
    }
    return html`${sections.map((section) => renderTable(section.title, section.lines, GAME_COLUMNS))}
        <p class="note">${STRIKE_PERCENT_FOOTNOTE}</p>
        ${hasSpeeds && html`<section>${renderTable('Speed', linesWithSpeed, [NAME_COLUMN, ...speedColumns])}${speedNote}</section>`}
        ${renderInningTables(lines).map((table) => html`<section>${table}</section>`)}`;
}
