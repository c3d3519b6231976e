import { describeHalfInning, formatQuantity, PITCH_RESULT_LABELS } from './labels';
import { getBattingSide, getTeamName, type Score } from './sides';
import type { ActionKind, Game, GameState, Pitch } from './types';

const ACTION_LABELS: Record<ActionKind, string> = {
    ...PITCH_RESULT_LABELS,
    walk: 'Walk',
    strikeout: 'Strikeout',
    hitByPitch: 'Hit by pitch',
    droppedThirdStrike: 'Dropped third strike',
    out: 'Out',
    run: 'Run',
    nextBatter: 'Next batter',
    endHalf: 'Half-inning ended',
    changePitcher: 'Pitcher changed',
    editScore: 'Score edited',
    saveSpeed: 'Speed saved',
    removeSpeed: 'Speed removed',
    correctLog: 'Pitch log corrected',
};

export function getActionLabel(action: ActionKind): string {
    return ACTION_LABELS[action];
}

/** Formats as "Foul" or "Ball · Walk". */
export function describePitch({ result, outcome }: Pitch): string {
    return outcome ? `${getActionLabel(result)} · ${getActionLabel(outcome)}` : getActionLabel(result);
}

/** Formats as "Ball 2", "Walk" or "Run, Away". Returns null before the first action. */
export function describeLastAction(game: Game, { lastAction, balls, strikes, half }: GameState): string | null {
    if (lastAction === null) return null;
    const label = getActionLabel(lastAction);
    if (game.kind === 'bullpen') return label;
    if (lastAction === 'ball') return `${label} ${balls}`;
    if (lastAction === 'strike') return `${label} ${strikes}`;
    return lastAction === 'run' ? `${label}, ${getTeamName(game, getBattingSide(half))}` : label;
}

/** Formats as "Otters 3, Comets 5". */
export function describeScore(game: Game, { awayRuns, homeRuns }: Score): string {
    return `${game.awayName} ${awayRuns}, ${game.homeName} ${homeRuns}`;
}

/** Formats as "2 balls, 1 strike, 1 out". */
function describeCount({ balls, strikes, outs }: GameState): string {
    return `${formatQuantity(balls, 'ball')}, ${formatQuantity(strikes, 'strike')}, ${formatQuantity(outs, 'out')}`;
}

/** The scoreboard as a screen reader speaks it. */
export function describeScoreboard(game: Game, state: GameState): string {
    return `${describeScore(game, state)}. ${describeHalfInning(state.inning, state.half)}, ${describeCount(state)}.`;
}

/** Formats as "Final", "Final / 7" when the game did not last the planned innings, or "In progress". */
export function formatGameStatus(game: Game, inningsPlayed: number): string {
    if (game.status === 'live') return 'In progress';
    return inningsPlayed === game.inningsPlanned ? 'Final' : `Final / ${inningsPlayed}`;
}
