import { formatHalfInning, formatPitchCount, PITCH_RESULT_INITIALS, PITCH_RESULT_LABELS, PITCH_RESULTS } from '../labels';
import { getPitchLineKey } from '../lineKeys';
import { getSpeedValue } from '../speedSeries';
import { formatSpeed } from '../speedUnits';
import type { Pitch, PitchOutcome, PitchResult, SpeedUnit } from '../types';
import { html, type Markup } from './html';
import type { GameReport, ReportLine } from './reportModel';

const OUTCOME_ABBREVIATIONS: Record<PitchOutcome, string> = { walk: 'BB', strikeout: 'K', hitByPitch: 'HBP' };
const GAME_LEGEND = 'Each box is one batter. K: strikeout. BB: walk. HBP: hit by pitch.';

type PitchGroup = [Pitch, ...Pitch[]];

function groupConsecutivePitches(pitches: Pitch[], getKey: (pitch: Pitch) => string | number): PitchGroup[] {
    const groups: PitchGroup[] = [];
    for (const pitch of pitches) {
        const group = groups.at(-1);
        if (group && getKey(group[0]) === getKey(pitch)) group.push(pitch);
        else groups.push([pitch]);
    }
    return groups;
}

function renderResult(result: PitchResult): Markup {
    return html`<i class="result ${result}">${PITCH_RESULT_INITIALS[result]}</i>`;
}

function renderPitches(pitches: Pitch[], unit: SpeedUnit): Markup[] {
    return pitches.map((pitch) => {
        const speed = getSpeedValue(pitch);
        const caption = speed && html`<span class="speed">${formatSpeed(speed, unit)}</span>`;
        const outcome = pitch.outcome && html`<span class="outcome">${OUTCOME_ABBREVIATIONS[pitch.outcome]}</span>`;
        return html`<span class="pitch">${renderResult(pitch.result)}${caption}</span>${outcome}`;
    });
}

function renderHalfInning(pitches: PitchGroup, unit: SpeedUnit): Markup {
    const batters = groupConsecutivePitches(pitches, (pitch) => pitch.batterIndex);
    return html`<div class="log-row">
        <div>${formatHalfInning(pitches[0].inning, pitches[0].half)} · ${formatPitchCount(pitches.length)}</div>
        <div class="pitches">${batters.map((batter) => html`<span class="batter">${renderPitches(batter, unit)}</span>`)}</div>
    </div>`;
}

function renderLineLog(line: ReportLine, { game, log, unit }: GameReport): Markup | null {
    const pitches = log.map(({ pitch }) => pitch).filter((pitch) => getPitchLineKey(pitch) === line.key);
    if (pitches.length === 0) return null;
    if (game.kind === 'bullpen') {
        return html`<div class="log-row bullpen">
            <h3>${line.name}</h3>
            <div class="pitches">${renderPitches(pitches, unit)}</div>
        </div>`;
    }
    const halfInnings = groupConsecutivePitches(pitches, ({ inning, half }) => `${inning}:${half}`);
    return html`<section>
        <h3>${line.name}</h3>
        ${halfInnings.map((halfInning) => renderHalfInning(halfInning, unit))}
    </section>`;
}

/** Lists every pitch, by pitcher and then in the order thrown. */
export function renderPitchLog(report: GameReport): Markup {
    const { game, sections, unit } = report;
    const lines = sections.flatMap((section) => section.lines);
    const legend = PITCH_RESULTS[game.kind].map(
        (result) => html`<span>${renderResult(result)}${PITCH_RESULT_LABELS[result]}</span>`,
    );
    return html`<h2>Pitch log</h2>
        <div class="legend">
            ${legend}
            <span>${game.kind === 'game' && GAME_LEGEND} ${lines.some(({ speed }) => speed) && `Speeds in ${unit}.`}</span>
        </div>
        ${lines.map((line) => renderLineLog(line, report))}`;
}
