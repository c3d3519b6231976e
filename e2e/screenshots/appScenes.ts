import { createScrollStep, type Scene, type Step } from './scene';
import { addGame, createLiveGame, createVelocityHistory, FREE_SEASON, LONG_FINAL, SEASON, SOFTBALL_DAY, TRYOUT } from './sceneData';

const REPORT_URL = '/report/sample-game-0';
const PITCHER_URL = '/pitcher/sample-pitcher-0';
const BACKUP_WITH_PITCHERS = JSON.stringify({
    type: 'moundside-backup',
    formatVersion: 1,
    createdAt: '2027-05-09T16:30:00.000Z',
    pitchers: SEASON.pitchers,
    radar: [],
    games: [],
});

function createLoadBackupStep(content: string): Step {
    return async (app) => {
        const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapControls('Load a backup')]);
        await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
    };
}

function createVelocityScene(outingCount: number, pitchesPerOuting: number): Scene {
    return {
        url: '/pitcher/sample-pitcher-4',
        data: createVelocityHistory(outingCount, pitchesPerOuting),
        steps: [createScrollStep(/^Velocity/)],
    };
}

export const APP_SCENES: Record<string, Scene> = {
    'home-empty': { url: '/' },
    home: { url: '/', data: addGame(SEASON, createLiveGame(62)) },
    'home-unreadable': { url: '/', data: LONG_FINAL, rawEntries: { 'game:damaged': '{' } },
    'home-delete-damaged': { url: '/', rawEntries: { 'game:damaged': '{' }, steps: ['Delete 1 damaged game'] },

    'setup-free': { url: '/game/new' },
    setup: { url: '/game/new', data: SEASON },
    'setup-longest': { url: '/game/new', data: LONG_FINAL },
    'setup-errors-locked': {
        url: '/game/new',
        data: { games: FREE_SEASON.games },
        steps: [(app) => app.fillField('Innings', '13'), 'Start', createScrollStep(/^Enter a whole/)],
    },
    'setup-team': { url: '/game/new', data: SEASON, steps: [/^Home team/] },
    'setup-rule-mismatch': { url: '/game/new', data: SEASON, steps: ['Softball', /^June/, createScrollStep(/rest rules/)] },
    'setup-doubleheader': { url: '/game/new', data: SOFTBALL_DAY },
    'setup-bullpen': { url: '/bullpen/new', data: SEASON },

    report: { url: REPORT_URL, data: SEASON },
    'report-longest': { url: '/report/long', data: LONG_FINAL },
    'report-bullpen': { url: '/report/sample-game-1', data: SEASON },
    'report-tryout': { url: '/report/tryout', data: addGame(SEASON, TRYOUT) },
    'report-menu': { url: REPORT_URL, data: SEASON, steps: ['More actions'] },
    'report-delete': { url: REPORT_URL, data: SEASON, steps: ['Delete'] },
    'report-loading': {
        url: REPORT_URL,
        data: SEASON,
        initScript: () => {
            const { getItem } = Storage.prototype;
            Object.assign(Storage.prototype, {
                getItem(this: Storage, key: string) {
                    return key === 'game:sample-game-0' ? new Promise(() => undefined) : getItem.call(this, key);
                },
            });
        },
    },
    'report-unreadable': { url: REPORT_URL, data: SEASON, rawEntries: { 'game:sample-game-0': '{' } },
    'report-missing': { url: '/report/missing' },

    'history-empty': { url: '/history' },
    'history-unreadable': { url: '/history', rawEntries: { 'game:damaged': '{' } },
    history: { url: '/history', data: SEASON },

    'pitchers-empty': { url: '/pitchers' },
    'pitchers-unreadable': { url: '/pitchers', rawEntries: { pitchers: '{' } },
    pitchers: { url: '/pitchers', data: SEASON },
    'pitchers-rest-incomplete': { url: '/pitchers', data: SEASON, rawEntries: { 'game:damaged': '{' } },
    'pitchers-longest': { url: '/pitchers', data: LONG_FINAL },
    'pitchers-add-error': { url: '/pitchers', steps: ['Add pitcher', '11–12', 'Save'] },
    'pitchers-discard': { url: '/pitchers', steps: ['Add pitcher', '11–12', 'Close'] },
    pitcher: { url: PITCHER_URL, data: SEASON },
    'pitcher-velocity': { url: PITCHER_URL, data: SEASON, steps: [createScrollStep(/^Velocity/)] },
    'velocity-0-points': createVelocityScene(0, 0),
    'velocity-1-point': createVelocityScene(1, 1),
    'velocity-100-points': createVelocityScene(5, 20),
    'velocity-5000-points': createVelocityScene(100, 50),
    'pitcher-career': { url: PITCHER_URL, data: SEASON, steps: [createScrollStep('Career')] },
    'pitcher-locked': { url: PITCHER_URL, data: FREE_SEASON, steps: [createScrollStep(/^Velocity/)] },
    'pitcher-empty': { url: '/pitcher/sample-pitcher-4', data: { ...SEASON, games: [] } },
    'pitcher-longest': { url: '/pitcher/long', data: LONG_FINAL },
    'pitcher-outing': { url: PITCHER_URL, data: SEASON, steps: [/^Add an outing/] },
    'pitcher-outing-delete': {
        url: PITCHER_URL,
        data: SEASON,
        steps: [/^Add an outing/, (app) => app.fillField('Pitches', '40'), 'Save', /^Delete 40/],
    },
    'pitcher-softball': { url: '/pitcher/softball', data: SOFTBALL_DAY },
    'pitcher-softball-outing': { url: '/pitcher/softball', data: SOFTBALL_DAY, steps: [/^Add an outing/] },
    'pitcher-edit': { url: PITCHER_URL, data: SEASON, steps: ['Edit pitcher'] },
    'pitcher-delete': { url: PITCHER_URL, data: SEASON, steps: ['Edit pitcher', 'Delete'] },
    'pitcher-missing': { url: '/pitcher/missing' },

    settings: { url: '/settings' },
    'settings-premium': { url: '/settings', data: SEASON, steps: [createScrollStep('About')] },
    'settings-distance': { url: '/settings', steps: [/^Default distance/] },
    'settings-notice': { url: '/settings?billing=unreachable', steps: ['Restore purchases'] },
    'backup-confirm': { url: '/settings', steps: [createLoadBackupStep(BACKUP_WITH_PITCHERS)] },
    'backup-error': { url: '/settings', steps: [createLoadBackupStep(BACKUP_WITH_PITCHERS.slice(0, 200))] },
    'backup-progress': {
        url: '/settings',
        initScript: () => {
            Blob.prototype.text = () => new Promise(() => undefined);
        },
        steps: [createLoadBackupStep(BACKUP_WITH_PITCHERS)],
    },

    paywall: { url: '/paywall' },
    'paywall-second-pitcher': { url: '/paywall?feature=multiplePitchers' },
    'paywall-loading': { url: '/paywall?billing=slow' },
    'paywall-buying': { url: '/paywall', droppedTimeoutMs: 400, steps: [/^Buy/] },
    'paywall-success': { url: '/paywall', droppedTimeoutMs: 1200, steps: [/^Buy/, (app) => app.getControl('Continue').waitFor()] },
    'paywall-unavailable': { url: '/paywall?billing=unreachable' },
    'paywall-pending': { url: '/paywall?billing=pending', steps: [/^Buy/, (app) => app.getVisibleText(/^Waiting/).waitFor()] },
    'paywall-nothing-to-restore': { url: '/paywall', steps: ['Restore'] },
    'paywall-premium': { url: '/paywall', data: SEASON },

    'page-missing': { url: '/no/such/page' },
    'render-error': {
        url: '/',
        data: SEASON,
        steps: [
            (app) =>
                app.page.evaluate(() => {
                    Object.assign(window, { Float64Array: () => undefined });
                }),
            /Otters.*May 8/,
        ],
    },
    'storage-error': {
        url: '/',
        initScript: () => {
            Object.defineProperty(Storage.prototype, 'length', {
                get() {
                    throw new Error('Injected read failure');
                },
            });
        },
    },
};
