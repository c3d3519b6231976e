import type { Entitlement } from '@/domain/types';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. Every method rejects on failure. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface StoreProduct {
    productId: string;
    /** Localized by the store, such as "$4.99". */
    price: string;
}

export type PurchaseResult = { status: 'entitled'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };
export type RestoreResult = PurchaseResult | { status: 'notFound' };

/** Every method that returns a promise rejects when the store is unavailable. */
export interface Billing {
    getProduct(): Promise<StoreProduct>;
    purchase(): Promise<PurchaseResult>;
    /** May prompt for sign-in, so only the user's tap on Restore calls it. */
    restore(): Promise<RestoreResult>;
    /** Queries the store without a prompt. A definite answer reaches `onEntitlementChange`. */
    refreshEntitlement(): Promise<void>;
    /** Fires on refunds and revocations, and on purchases that complete outside `purchase`. */
    onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export interface TextFile {
    fileName: string;
    mimeType: 'text/plain' | 'text/csv' | 'application/json';
    content: string;
}

/** Every method resolves when the user shares or cancels, and rejects on failure. */
export interface Sharing {
    shareTextFile(file: TextFile): Promise<void>;
    sharePdf(document: { fileName: string; html: string }): Promise<void>;
    shareMessage(message: string): Promise<void>;
}

export interface PickedFile {
    sizeBytes: number;
    readText(): Promise<string>;
}

export interface FilePicker {
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
}

export type HapticPattern = 'tap' | 'success' | 'warning' | 'alert';

export interface Haptics {
    playPattern(pattern: HapticPattern): void;
}

export interface Display {
    setPortraitLock(isLocked: boolean): void;
    /** Keeps the screen on until the returned function is called. */
    keepAwake(): Unsubscribe;
}

export interface BackButton {
    /** Gives Android's back button to `handler` until the returned function is called. The latest handler wins. */
    interceptPress(handler: () => void): Unsubscribe;
}

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
    storage: KeyValueStorage;
    billing: Billing;
    sharing: Sharing;
    filePicker: FilePicker;
    haptics: Haptics;
    display: Display;
    backButton: BackButton;
    /** Has the screen reader speak `message` after whatever it is saying. */
    announceMessage(message: string): void;
    createId(): string;
}
