/** Receives the fraction of the work that is done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 25;

/** Calls `processBatch` on consecutive slices of `items`, and lets the screen render between them. */
export async function processInBatches<Item>(
    items: Item[],
    onProgress: ProgressListener,
    processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
        if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
        await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
        onProgress(Math.min(1, (startIndex + BATCH_SIZE) / items.length));
    }
}
