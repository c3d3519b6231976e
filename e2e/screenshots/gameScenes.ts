import { applyScript, buildLiveGame } from '@test/builders';

import { createScrollStep, type Scene, type Step } from './scene';
import { addGame, createBullpen, createLiveGame, FREE_SEASON, LONG_LIVE, RADAR_SESSION, SEASON, SOFTBALL_DAY } from './sceneData';

function createLiveScene(steps: Step[] = [], record = createLiveGame(62), base = SEASON): Scene {
    return { url: `/${record.game.kind}/live`, data: addGame(base, record), steps };
}

function createEndScene(script: string): Scene {
    return createLiveScene([(app) => app.getControl('End game').waitFor()], applyScript(createLiveGame(62), script));
}

function createFinalLogScene(action: string): Scene {
    return createLiveScene(['Menu', 'End session', /^Pitch log,/, /^Pitch 24,/, action], createBullpen(24));
}

function createRadarScene(...steps: Step[]): Scene {
    return { url: '/radar', data: { radar: RADAR_SESSION, settings: { defaultDistanceM: 14.02 } }, steps };
}

export const GAME_SCENES: Record<string, Scene> = {
    'live-first-pitch': createLiveScene([], buildLiveGame('', { id: 'live' }), {}),
    live: createLiveScene(),
    'live-warning': createLiveScene([], createLiveGame(74)),
    'live-limit': createLiveScene([], createLiveGame(85)),
    'live-team-batting': createLiveScene([(app) => app.tapKeys('in-play out out ball')]),
    'live-softball': { url: '/game/new', data: SOFTBALL_DAY, steps: ['Start', 'Ball'] },
    'live-longest': { url: '/game/long', data: LONG_LIVE },
    'live-save-failed': createLiveScene([(app) => app.failStorageWrites(), 'Ball']),
    'live-speed-pending': createLiveScene(['Radar', (app) => app.timePitch(579), 'Save']),
    'live-radar-sheet': createLiveScene(['Radar', (app) => app.timePitch(579)]),
    'live-radar-manual': createLiveScene(['Radar', 'Manual']),
    'live-menu': createLiveScene(['Menu']),
    'live-change-pitcher': createLiveScene(['Menu', 'Change pitcher', /^Eli/]),
    'live-change-pitcher-locked': createLiveScene(['Menu', 'Change pitcher', /^Sam/], undefined, FREE_SEASON),
    'live-edit-score': createLiveScene(['Menu', 'Edit score']),
    'live-edit-runs': createLiveScene([
        'Menu',
        'Edit score',
        (app) => app.fillField('Comets runs in the 5th', '100'),
        'Save',
        createScrollStep(/^Enter a whole/),
    ]),
    'live-options': createLiveScene(['Menu', 'Limit and innings']),
    'live-leave-dialog': createLiveScene([(app) => app.page.keyboard.press('Escape')]),
    'live-end-game': createLiveScene(['Menu', 'End game']),
    'live-offer-home-leads': createEndScene('endHalf endHalf endHalf'),
    'live-offer-tied': createEndScene('run run endHalf endHalf endHalf endHalf'),
    'live-offer-walk-off': createEndScene('run run endHalf endHalf endHalf run'),

    'radar-empty': { url: '/radar' },
    radar: createRadarScene((app) => app.timePitch(579)),
    'radar-timing': {
        ...createRadarScene((app) => app.page.getByTestId('timing-pad').tap()),
        droppedTimeoutMs: 3000,
    },
    'radar-rejected': createRadarScene((app) => app.timePitch(100)),
    'radar-manual-error': createRadarScene('Manual', (app) => app.fillField('Speed, in mph', '5'), 'Save'),
    'radar-distance': createRadarScene(/^Pitching distance/),
    'radar-session': createRadarScene('Saved speeds'),
    'radar-session-clear': createRadarScene('Saved speeds', 'Clear'),
    'radar-session-empty': { url: '/radar', steps: ['Saved speeds'] },

    'bullpen-empty': createLiveScene([], createBullpen(0)),
    bullpen: createLiveScene([], createBullpen(24)),
    'bullpen-warning': createLiveScene([(app) => app.timePitch(579)], createBullpen(26, 30)),
    'bullpen-limit-rejected': createLiveScene([(app) => app.timePitch(200)], createBullpen(30, 30)),
    'bullpen-type-speed': createLiveScene(['Type speed'], createBullpen(24)),
    'bullpen-menu': createLiveScene(['Menu'], createBullpen(24)),
    'bullpen-change-pitcher': createLiveScene(['Pitcher'], createBullpen(24)),
    'bullpen-options': createLiveScene(['Menu', 'Change limit'], createBullpen(24)),

    'pitch-log': createLiveScene(['Menu', 'Pitch log']),
    'pitch-log-empty': createLiveScene(['Menu', 'Pitch log'], createBullpen(0)),
    'pitch-log-actions': createLiveScene(['Menu', 'Pitch log', /^Pitch 24,/], createBullpen(24)),
    'pitch-log-delete': createFinalLogScene('Delete pitch'),
    'pitch-log-remove-speed': createFinalLogScene('Remove speed'),
    'pitch-log-add': createLiveScene(['Menu', 'Pitch log', 'Add a missed pitch']),
    'pitch-log-move': createLiveScene(['Menu', 'Pitch log', /^Pitch 60,/, 'Move to another pitcher', /^Sam/]),
};
