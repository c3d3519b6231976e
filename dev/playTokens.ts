import type { Play } from '@/domain/plays';
import type { GameState } from '@/domain/types';

/**
 * Converts one token of the replay format to a play: a pitch input, `out`, `run`, `nextBatter`, `endHalf`,
 * `setCount:BALLS-STRIKES` or `pitcher:SIDE:ID`. Without an ID, `pitcher:SIDE` takes the pitcher out.
 */
export function parsePlayToken(token: string, state: GameState): Play {
    const [name, argument = '', pitcherId = null] = token.split(':');
    switch (name) {
        case 'ball':
        case 'strike':
        case 'foul':
        case 'inPlay':
        case 'hitByPitch':
        case 'droppedThirdStrike':
            return { type: 'pitch', input: name };
        case 'out':
        case 'run':
        case 'nextBatter':
        case 'endHalf':
            return { type: name };
        case 'setCount':
            if (!/^[0-3]-[0-2]$/.test(argument)) break;
            return { type: 'editScore', edit: { ...state, balls: Number(argument[0]), strikes: Number(argument[2]) } };
        case 'pitcher':
            if (argument !== 'home' && argument !== 'away' && argument !== 'both') break;
            return { type: 'changePitcher', pitchingFor: argument, pitcherId };
    }
    throw new Error(`Invalid play token: "${token}"`);
}

export function splitPlayTokens(script: string): string[] {
    return script.split(/\s+/).filter((token) => token !== '');
}
