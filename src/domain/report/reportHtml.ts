import type { LineScore } from '../lineScore';
import { getLeadingSide, getTeamColor, getTeamName, getTeamRuns, SIDES } from '../sides';
import type { Game, Side } from '../types';
import { html, type Markup } from './html';
import { renderPitchLog } from './pitchLogHtml';
import type { GameReport } from './reportModel';
import { renderStatTables, splitInnings } from './statTablesHtml';

function renderLineScore(game: Game, lineScore: LineScore): Markup[] {
    const inningGroups = splitInnings(lineScore.innings);
    return inningGroups.map((innings, groupIndex) => {
        const hasTotals = groupIndex === inningGroups.length - 1;
        const rows = SIDES.map(
            (side) =>
                html`<tr>
                    <td>${getTeamName(game, side)}</td>
                    ${innings.map((inning) => html`<td>${inning[side]}</td>`)}
                    ${hasTotals && html`<td class="runs">${getTeamRuns(lineScore, side)}</td>`}
                </tr>`,
        );
        return html`<table class="line-score">
            <tr>
                <th></th>
                ${innings.map(({ inning }) => html`<th>${inning}</th>`)} ${hasTotals && html`<th>R</th>`}
            </tr>
            ${rows}
        </table>`;
    });
}

function renderScoreboard(game: Game, lineScore: LineScore, status: string): Markup {
    const renderTeam = (side: Side): Markup =>
        html`<div class="team">
            <i style="background: ${getTeamColor(game, side)}"></i><span>${getTeamName(game, side)}</span>
            <strong class="${getLeadingSide(lineScore) === side && 'runs'}">${getTeamRuns(lineScore, side)}</strong>
        </div>`;
    return html`<div class="score">${renderTeam('away')}<span class="status">${status}</span>${renderTeam('home')}</div>
        ${renderLineScore(game, lineScore)}`;
}

/** `styleSheet` is trusted CSS. */
export function formatReportHtml(report: GameReport, styleSheet: string): string {
    const { game, lineScore, log } = report;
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
                ${renderStatTables(report)}
                ${log.length > 0 ? renderPitchLog(report) : html`<p class="note">No pitches were counted.</p>`}
            </body>
        </html>`.markup;
}
