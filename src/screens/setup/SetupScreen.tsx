import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { createOptions, SegmentedControl } from '@/components/common/SegmentedControl';
import { PitchLimitField } from '@/components/forms/PitchLimitField';
import { StepperField } from '@/components/forms/StepperField';
import { Grid, GridColumn } from '@/components/layout/Grid';
import { getGamePath } from '@/components/layout/navigation';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { PitcherPicker } from '@/components/pitchers/PitcherPicker';
import { PitchingForControl } from '@/components/pitchers/PitchingForControl';
import { RestWarning } from '@/components/pitchers/RestWarning';
import { DistanceSheet } from '@/components/radar/DistanceSheet';
import { describeProfile } from '@/domain/armCare/restLabels';
import { formatDistance } from '@/domain/distance';
import { FREE_SAVED_GAME_LIMIT, type FeatureRequest } from '@/domain/freeTier';
import { SPORT_LABELS } from '@/domain/labels';
import { INNINGS_PLANNED_RANGE } from '@/domain/limits';
import type { GameKind, GameSetup } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useSingleCall } from '@/hooks/useSingleCall';
import { selectSavedGameCount } from '@/state/games/gameSelectors';
import { startGame } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitcher } from '@/state/pitchers/pitchersSlice';
import { selectUnit } from '@/state/settings/settingsSlice';
import { COLUMN_WIDTH, GRID_WIDTH } from '@/styles/metrics';

import { TeamCards } from './TeamCards';
import { useSetupForm } from './useSetupForm';

function SetupScreen({ kind }: { kind: GameKind }): ReactElement {
    const dispatch = useAppDispatch();
    const unit = useAppSelector(selectUnit);
    const { isLandscapePhone } = useLayout();
    const { isLocked, requestFeature } = usePremiumGate();
    const { setup, control, isLimitAutomatic, applyChoices, changeSport, markEdited, submitSetup } = useSetupForm(kind);
    const [isEditingDistance, setIsEditingDistance] = useState(false);
    const armCare = useAppSelector((state) => selectPitcher(state, setup.startingPitcherId))?.armCare;
    const startRequest: FeatureRequest = { feature: 'unlimitedGames', savedGameCount: useAppSelector(selectSavedGameCount) };
    const isGame = kind === 'game';
    const restContext = isGame ? { sport: setup.sport } : undefined;

    const openNewGame = useSingleCall((validSetup: GameSetup) => {
        router.replace(getGamePath({ id: dispatch(startGame(validSetup)), kind, status: 'live' }));
    });

    const footer = (
        <>
            <RestWarning pitcherId={setup.startingPitcherId} restContext={restContext} />
            {isLocked(startRequest) && (
                <AppText variant="caption" tone="muted" isCentered>
                    Free keeps {FREE_SAVED_GAME_LIMIT} games. Delete one or upgrade.
                </AppText>
            )}
            <ActionButton
                label="Start"
                icon={isLocked(startRequest) ? 'lock' : undefined}
                onPress={() => submitSetup((validSetup) => requestFeature(startRequest, () => openNewGame(validSetup)))}
                testID="setup-start"
            />
        </>
    );
    return (
        <ScreenFrame
            header={<StackHeader title={isGame ? 'New game' : 'New bullpen session'} />}
            footer={footer}
            contentWidth={isLandscapePhone ? GRID_WIDTH : COLUMN_WIDTH}
        >
            <ScrollContent>
                <Grid columnCount={isLandscapePhone ? 2 : 1}>
                    <GridColumn>
                        <SegmentedControl
                            label="Sport"
                            options={createOptions(SPORT_LABELS)}
                            value={setup.sport}
                            onChange={changeSport}
                        />
                        {isGame && <TeamCards setup={setup} onChange={applyChoices} />}
                        <Section title={isGame ? 'Starting pitcher' : 'Pitcher'}>
                            <PitcherPicker
                                sport={setup.sport}
                                selectedId={setup.startingPitcherId}
                                onSelect={(pitcher) => applyChoices({ startingPitcherId: pitcher?.id ?? null })}
                                restContext={restContext}
                            />
                        </Section>
                    </GridColumn>
                    <GridColumn>
                        {isGame && (
                            <PitchingForControl
                                teams={setup}
                                value={setup.pitchingFor}
                                onChange={(pitchingFor) => applyChoices({ pitchingFor })}
                            />
                        )}
                        <RowGroup>
                            {isGame && (
                                <StepperField
                                    control={control}
                                    name="inningsText"
                                    label="Innings"
                                    range={INNINGS_PLANNED_RANGE}
                                    onEdit={() => markEdited('inningsText')}
                                />
                            )}
                            <PitchLimitField
                                control={control}
                                name="limitText"
                                kind={kind}
                                description={isLimitAutomatic && armCare ? describeProfile(armCare) : undefined}
                                onEdit={() => markEdited('limitText')}
                            />
                            <ListRow
                                title="Pitching distance"
                                value={formatDistance(setup.distanceM, unit)}
                                onPress={() => setIsEditingDistance(true)}
                            />
                        </RowGroup>
                    </GridColumn>
                </Grid>
            </ScrollContent>
            {isEditingDistance && (
                <DistanceSheet
                    distanceM={setup.distanceM}
                    onChange={(distanceM) => applyChoices({ distanceM })}
                    onClose={() => setIsEditingDistance(false)}
                />
            )}
        </ScreenFrame>
    );
}

export function NewGameScreen(): ReactElement {
    return <SetupScreen kind="game" />;
}

export function BullpenSetupScreen(): ReactElement {
    return <SetupScreen kind="bullpen" />;
}
