const STORE_TIMEOUT_MS = 15_000;

/** Rejects when `promise` has not settled within STORE_TIMEOUT_MS. The underlying operation is not cancelled. */
export function withStoreTimeout<T>(promise: Promise<T>): Promise<T> {
    let timeoutId: ReturnType<typeof setTimeout>;
    const timeout = new Promise<never>((_resolve, reject) => {
        timeoutId = setTimeout(() => reject(new Error(`Store request timed out after ${STORE_TIMEOUT_MS} ms.`)), STORE_TIMEOUT_MS);
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
