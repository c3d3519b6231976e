import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutableFile(filePath: string): boolean {
    try {
        accessSync(filePath, constants.X_OK);
        return statSync(filePath).isFile();
    } catch {
        return false;
    }
}

/** Returns CHROMIUM_PATH if it is set, otherwise the first Chromium or Chrome executable on PATH. */
export function findChromiumPath(): string {
    const configuredPath = process.env.CHROMIUM_PATH;
    if (configuredPath) {
        if (!isExecutableFile(configuredPath)) {
            throw new Error(`CHROMIUM_PATH is "${configuredPath}", which is not an executable file.`);
        }
        return configuredPath;
    }

    const executablePath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
        .find(isExecutableFile);
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return executablePath;
}
