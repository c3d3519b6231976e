import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { READ_ERROR_ADVICE } from '@/components/games/readErrorAdvice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { formatQuantity } from '@/domain/labels';
import { deleteUnreadableGame } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';
import { extractGameIds } from '@/state/persistence/documents';
import type { ReadError } from '@/state/persistence/DocumentStore';
import type { ReadErrorsByKey } from '@/state/persistence/storageStatusSlice';

interface ReadErrorCalloutsProps {
    readErrors: ReadErrorsByKey;
}

const DOCUMENT_NAMES: Partial<Record<string, string>> = {
    pitchers: 'your pitchers',
    settings: 'your settings',
    radar: 'your radar session',
    entitlement: 'your Premium status',
};

// A backup holds neither of these documents, so it cannot restore them.
const CORRUPT_DOCUMENT_ADVICE: Partial<Record<string, string>> = {
    settings: 'The saved data is damaged. Choose them again in Settings.',
    entitlement: 'The saved data is damaged. If you bought Premium, tap Restore purchases in Settings.',
};

function getAdvice(key: string, error: ReadError): string {
    return (error === 'corrupt' && CORRUPT_DOCUMENT_ADVICE[key]) || READ_ERROR_ADVICE[error];
}

function describeDocuments(keys: string[]): string {
    const names = keys.flatMap((key) => DOCUMENT_NAMES[key] ?? []);
    const gameCount = keys.length - names.length;
    return [...(gameCount > 0 ? [formatQuantity(gameCount, 'saved game')] : []), ...names].join(' and ');
}

function DeleteCorruptGamesButton({ gameIds }: { gameIds: string[] }): ReactElement {
    const dispatch = useAppDispatch();
    const [isConfirming, setIsConfirming] = useState(false);
    const label = `Delete ${formatQuantity(gameIds.length, 'damaged game')}`;
    return (
        <>
            <ActionButton label={label} variant="secondary" onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmDialog
                    title={`${label}?`}
                    message="Only a backup can bring back a deleted game."
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={() => gameIds.forEach((gameId) => dispatch(deleteUnreadableGame(gameId)))}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}

/** Documents with the same advice share a callout. */
export function ReadErrorCallouts({ readErrors }: ReadErrorCalloutsProps): ReactElement {
    const keysByAdvice = new Map<string, string[]>();
    for (const [key, error] of Object.entries(readErrors)) {
        if (!error) continue;
        const advice = getAdvice(key, error);
        keysByAdvice.set(advice, [...(keysByAdvice.get(advice) ?? []), key]);
    }
    const corruptGameIds = extractGameIds(Object.keys(readErrors).filter((key) => readErrors[key] === 'corrupt'));
    return (
        <>
            {[...keysByAdvice].map(([advice, keys]) => (
                <Callout key={advice} message={`Couldn’t open ${describeDocuments(keys)}. ${advice}`} />
            ))}
            {corruptGameIds.length > 0 && <DeleteCorruptGamesButton gameIds={corruptGameIds} />}
        </>
    );
}
