import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Game, GameRecord } from '@/domain/types';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectFinalSummary, selectGameRecord } from '@/state/games/gameSelectors';
import { loadGame } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectGameReadError } from '@/state/persistence/storageStatusSlice';

import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { StatusMessage } from '../common/StatusMessage';
import { MissingContent } from '../layout/MissingContent';
import { getGamePath } from '../layout/navigation';
import { ScreenFrame } from '../layout/ScreenFrame';
import { StackHeader } from '../layout/StackHeader';
import { DeleteGameDialog } from './DeleteGameDialog';
import { READ_ERROR_ADVICE } from './readErrorAdvice';

interface GameLoaderProps {
    /** A game that this rejects goes to its own screen, which is how ending one opens its Report. */
    accepts?: (game: Game) => boolean;
    renderGame: (record: GameRecord) => ReactElement;
}

/** Loads the game that the route's `gameId` names, and shows the loading, unreadable and missing states. */
export function GameLoader({ accepts = () => true, renderGame }: GameLoaderProps): ReactElement {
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

    if (record) return accepts(record.game) ? renderGame(record) : <Redirect href={getGamePath(record.game)} />;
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
