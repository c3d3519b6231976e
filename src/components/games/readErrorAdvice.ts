import type { ReadError } from '@/state/persistence/DocumentStore';

export const READ_ERROR_ADVICE: Record<ReadError, string> = {
    readFailed: 'The device’s storage did not answer. Nothing was changed. Close the app and open it again.',
    corrupt: 'The saved data is damaged. It was left untouched, and loading a backup can restore it.',
    newerVersion: 'A newer version of Moundside saved the data. It was left untouched. Update the app to open it.',
};
