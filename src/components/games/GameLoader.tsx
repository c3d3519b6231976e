import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { GameRecord } from '@/domain/types';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectFinalSummary, selectGameRecord } from '@/state/games/gameSelectors';
import { loadGame } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import type { ReadError } from '@/state/persistence/DocumentStore';
import { selectGameReadError } from '@/state/persistence/storageStatusSlice';

import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { StatusMessage } from '../common/StatusMessage';
import { MissingContent } from '../layout/MissingContent';
import { ScreenFrame } from '../layout/ScreenFrame';
import { StackHeader } from '../layout/StackHeader';
import { DeleteGameDialog } from './DeleteGameDialog';

interface GameLoaderProps {
    renderGame: (record: GameRecord) => ReactElement;
}

export const READ_ERROR_ADVICE: Record<ReadError, string> = {
    readFailed: 'The device’s storage did not answer. Nothing was changed. Close the app and open it again.',
    corrupt: 'The saved data is damaged. It was left untouched, and loading a backup can restore it.',
    newerVersion: 'A newer version of Moundside saved the data. It was left untouched. Update the app to open it.',
};

/** Loads the game that the route's `gameId` names, and shows the loading, unreadable and missing states. */
export function GameLoader({ renderGame }: GameLoaderProps): ReactElement {
    const { gameId } = useLocalSearchParams<{ gameId: string }>();
    const dispatch = useAppDispatch();
    const record = useFocusedSelector((state) => selectGameRecord(state, gameId));
    const summary = useAppSelector((state) => selectFinalSummary(state, gameId));
    const readError = useAppSelector((state) => selectGameReadError(state, gameId));
    const [isDeleting, setIsDeleting] = useState(false);

    const needsLoading = !record && summary !== undefined;
    useEffect(() => {
        if (needsLoading) dispatch(loadGame(gameId));
    }, [dispatch, gameId, needsLoading]);

    if (record) return renderGame(record);
    if (readError) {
        const actions = summary && (
            <ButtonRow>
                <ActionButton label="Delete" variant="danger" flex={1} onPress={() => setIsDeleting(true)} />
                <ActionButton label="Try again" flex={2} onPress={() => dispatch(loadGame(gameId))} />
            </ButtonRow>
        );
        return (
            <ScreenFrame header={<StackHeader />} footer={actions}>
                <StatusMessage icon="file-alert-outline" title="This game can’t be opened" message={READ_ERROR_ADVICE[readError]} />
                {summary && isDeleting && <DeleteGameDialog summary={summary} onCancel={() => setIsDeleting(false)} />}
            </ScreenFrame>
        );
    }
    if (!summary)
        return <MissingContent title="Game not found" message="It may have been deleted, or it was saved on another device." />;
    return (
        <ScreenFrame header={<StackHeader />}>
            <ActivityIndicator aria-label="Loading the game" size="large" style={styles.spinner} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
