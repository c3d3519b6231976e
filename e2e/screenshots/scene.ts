import type { StoredData } from '../../dev/sample/storedDocuments';
import type { AppDriver } from '../support/fixtures';

/** The name of a control to tap, or a function. */
export type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

export interface Scene {
    url: string;
    data?: StoredData;
    rawEntries?: Record<string, string>;
    /** Runs in the page before the app starts. */
    initScript?: () => void;
    /** Timeouts with this delay never fire, which holds a transient state on screen. */
    droppedTimeoutMs?: number;
    steps?: Step[];
}

/** Keeps `text` scrolled into view at every size. */
export function createScrollStep(text: string | RegExp): Step {
    return (app) =>
        app
            .getVisibleText(text)
            .first()
            .evaluate((element) => element.setAttribute('data-scroll-anchor', ''));
}
