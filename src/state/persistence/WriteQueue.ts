type WriteTask = () => Promise<void>;

/**
 * Runs storage writes one at a time, and keeps only the latest task of each key. An older state therefore
 * never lands on a newer one. A task that fails stays queued until the next flush.
 */
export class WriteQueue {
    private readonly tasksByKey = new Map<string, WriteTask>();
    private lastFlush: Promise<boolean> = Promise.resolve(true);

    get isEmpty(): boolean {
        return this.tasksByKey.size === 0;
    }

    enqueue(key: string, task: WriteTask): void {
        // Moves `key` to the end, so that a game is written after the pitcher who was just added to it.
        this.tasksByKey.delete(key);
        this.tasksByKey.set(key, task);
    }

    /** Resolves to true when every task that was queued at the time of the call has been written. Never rejects. */
    flush(): Promise<boolean> {
        this.lastFlush = this.lastFlush.then(() => this.runTasks());
        return this.lastFlush;
    }

    private async runTasks(): Promise<boolean> {
        let isSuccess = true;
        for (const [key, task] of [...this.tasksByKey]) {
            try {
                await task();
                if (this.tasksByKey.get(key) === task) this.tasksByKey.delete(key);
            } catch {
                isSuccess = false;
            }
        }
        return isSuccess;
    }
}
