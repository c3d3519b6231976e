import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { Grid } from '@/components/layout/Grid';
import { GAME_OPTIONS_TITLES } from '@/components/live/GameOptionsSheet';
import { PitchLogLink } from '@/components/games/PitchLogLink';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import type { Play } from '@/domain/plays';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';
import { playHaptic } from '@/state/settings/playHaptic';

export type LiveGameSheet = 'menu' | 'radar' | 'changePitcher' | 'editScore' | 'options' | 'endGame';

interface GameMenuSheetProps {
    gameId: string;
    onOpenSheet: (sheet: LiveGameSheet) => void;
    onClose: () => void;
}

export function GameMenuSheet({ gameId, onOpenSheet, onClose }: GameMenuSheetProps): ReactElement {
    const dispatch = useAppDispatch();

    function renderPlayButton(label: string, play: Play): ReactElement {
        function handlePress(): void {
            dispatch(playHaptic('tap'));
            dispatch(scorePlay(gameId, play));
            onClose();
        }
        return <ActionButton label={label} variant="secondary" flex={1} onPress={handlePress} />;
    }

    return (
        <BottomSheet title="Menu" onClose={onClose}>
            <Grid>
                <Section title="Other plays">
                    <ButtonRow>
                        {renderPlayButton('Hit by pitch', { type: 'pitch', input: 'hitByPitch' })}
                        {renderPlayButton('Dropped third strike', { type: 'pitch', input: 'droppedThirdStrike' })}
                    </ButtonRow>
                    <ButtonRow>
                        {renderPlayButton('Next batter', { type: 'nextBatter' })}
                        {renderPlayButton('End half-inning', { type: 'endHalf' })}
                    </ButtonRow>
                </Section>
                <Section title="Game">
                    <RowGroup>
                        <ListRow icon="account-switch" title="Change pitcher" onPress={() => onOpenSheet('changePitcher')} />
                        <ListRow icon="pencil" title="Edit score" onPress={() => onOpenSheet('editScore')} />
                        <PitchLogLink gameId={gameId} onOpen={onClose} />
                        <ListRow icon="tune" title={GAME_OPTIONS_TITLES.game} onPress={() => onOpenSheet('options')} />
                        <ListRow icon="flag-checkered" title="End game" onPress={() => onOpenSheet('endGame')} />
                    </RowGroup>
                </Section>
            </Grid>
        </BottomSheet>
    );
}
