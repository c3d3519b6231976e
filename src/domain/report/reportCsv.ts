import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { formatPitchingFor, PITCH_RESULT_LABELS } from '../labels';
import { getPitchLineKey } from '../lineKeys';
import { getActionLabel } from '../scoreboardLabels';
import { getFieldingSide } from '../sides';
import { formatSpeedDigits } from '../speedUnits';
import type { SpeedSource } from '../types';
import type { GameReport } from './reportModel';

const SPEED_SOURCE_LABELS: Record<SpeedSource, string> = { timed: 'Tap-timed estimate', manual: 'Typed' };
// Without it, Excel reads the file in a legacy encoding and garbles accented names.
const BYTE_ORDER_MARK = '\ufeff';

/** One row per pitch. A name that starts like a formula gets a leading apostrophe, so that spreadsheets show it as text. */
export function formatReportCsv({ game, log, unit }: GameReport): string {
    const isGame = game.kind === 'game';
    const fields = [
        'Pitch',
        'Time',
        'Inning',
        'Half',
        'Team',
        'Pitcher',
        'Pitcher order',
        'Pitcher total',
        'Result',
        'Outcome',
        `Speed (${unit})`,
        'Speed source',
    ];
    // The order of appearance tells apart pitchers who share a name, as deleted ones do.
    const lineKeys = [...new Set(log.map(({ pitch }) => getPitchLineKey(pitch)))];
    const data = log.map(({ pitch, lineName, linePitchNumber }) => [
        pitch.seq,
        format(pitch.at, 'yyyy-MM-dd HH:mm:ss'),
        isGame ? pitch.inning : '',
        isGame ? pitch.half : '',
        isGame ? formatPitchingFor(game, getFieldingSide(pitch.half)) : '',
        lineName,
        lineKeys.indexOf(getPitchLineKey(pitch)) + 1,
        linePitchNumber,
        PITCH_RESULT_LABELS[pitch.result],
        pitch.outcome ? getActionLabel(pitch.outcome) : '',
        pitch.speedKph === null ? '' : formatSpeedDigits(pitch.speedKph, unit),
        pitch.speedSource ? SPEED_SOURCE_LABELS[pitch.speedSource] : '',
    ]);
    return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: true });
}
