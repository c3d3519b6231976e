import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { NavyPanel } from '@/components/layout/NavyPanel';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ScoreRow } from '@/components/scoreboard/ScoreRow';
import { describeGameCard } from '@/domain/gameCardText';
import { formatQuantity } from '@/domain/labels';
import { describeScore } from '@/domain/scoreboardLabels';
import { getLeadingSide } from '@/domain/sides';
import { summarizeGame } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { endGame } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';
import { selectUnit } from '@/state/settings/settingsSlice';
import { RADII } from '@/styles/metrics';

interface EndGameSheetProps {
    record: GameRecord;
    title: string;
    /** Makes continuing the main action, under the name "Extra innings". */
    offersExtraInnings?: boolean;
    onContinue: () => void;
    /** Further buttons, above the two main ones. */
    children?: ReactNode;
}

export function EndGameSheet({ record, title, offersExtraInnings, onContinue, children }: EndGameSheetProps): ReactElement {
    const { game, state } = record;
    const dispatch = useAppDispatch();
    const summary = summarizeGame(record);
    const { detail } = describeGameCard(summary, useAppSelector(selectPitchersById), useAppSelector(selectUnit));
    const footer = (
        <>
            {children}
            <ButtonRow>
                <ActionButton
                    label={offersExtraInnings ? 'Extra innings' : 'Keep playing'}
                    variant={offersExtraInnings ? 'primary' : 'secondary'}
                    flex={1}
                    onPress={onContinue}
                    testID="end-offer-continue"
                />
                <ActionButton
                    label="End game"
                    variant={offersExtraInnings ? 'secondary' : 'primary'}
                    flex={1}
                    onPress={() => dispatch(endGame(game.id))}
                    testID="end-offer-finish"
                />
            </ButtonRow>
        </>
    );
    return (
        <BottomSheet title={title} onClose={onContinue} footer={footer}>
            <NavyPanel style={styles.summary}>
                <ScoreRow
                    game={game}
                    score={state}
                    caption="Leads"
                    captionSide={getLeadingSide(state)}
                    scale={0.75}
                    accessibilityLabel={describeScore(game, state)}
                    testIdPrefix="end-offer"
                >
                    <AppText variant="label" tone="muted">
                        {formatQuantity(summary.inningsPlayed, 'inning')}
                    </AppText>
                </ScoreRow>
                <AppText variant="caption" tone="muted" isCentered>
                    {detail}
                </AppText>
            </NavyPanel>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 8, padding: 10, borderRadius: RADII.sheet },
});
