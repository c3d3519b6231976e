import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Fill, Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { createOptions, SegmentedControl, type Option } from '@/components/common/SegmentedControl';
import { StepperField } from '@/components/forms/StepperField';
import { Grid } from '@/components/layout/Grid';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { formatOrdinal, HALF_LABELS } from '@/domain/labels';
import { getInningRuns, MAX_BALLS, MAX_OUTS, MAX_STRIKES, sumRuns } from '@/domain/scoring';
import { getTeamName, getTeamRuns, SIDES } from '@/domain/sides';
import { parseInteger } from '@/domain/textInput';
import type { GameRecord, GameState, Side } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';
import { COLUMN_WIDTH } from '@/styles/metrics';

interface EditScoreSheetProps {
    record: GameRecord;
    onClose: () => void;
}

interface ScoreFields extends Pick<GameState, 'half' | 'outs' | 'balls' | 'strikes'> {
    inningText: string;
    /** The element at index N belongs to inning N + 1. */
    runTexts: Record<Side, string>[];
}

const INNING_RANGE = { min: 1, max: 99 };
const RUN_RANGE = { min: 0, max: 99 };

function createCountOptions(maxCount: number): Option<number>[] {
    return Array.from({ length: maxCount + 1 }, (_value, count) => ({ value: count, label: String(count) }));
}

const CHOICE_FIELDS = [
    { name: 'half', label: 'Half', options: createOptions(HALF_LABELS) },
    { name: 'outs', label: 'Outs', options: createCountOptions(MAX_OUTS) },
    { name: 'balls', label: 'Balls', options: createCountOptions(MAX_BALLS) },
    { name: 'strikes', label: 'Strikes', options: createCountOptions(MAX_STRIKES) },
] as const;

function getDefaultValues({ inning, half, outs, balls, strikes, runsByInning }: GameState): ScoreFields {
    const runTexts = Array.from({ length: Math.max(inning, INNING_RANGE.max) }, (_value, index) => {
        const { home, away } = getInningRuns(runsByInning, index + 1);
        return { home: String(home), away: String(away) };
    });
    return { inningText: String(inning), half, outs, balls, strikes, runTexts };
}

export function EditScoreSheet({ record: { game, state }, onClose }: EditScoreSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const { width } = useLayout();
    const { control, handleSubmit, formState } = useForm({ defaultValues: getDefaultValues(state) });
    const [inningText, runTexts] = useWatch({ control, name: ['inningText', 'runTexts'] });
    const inning = parseInteger(inningText, INNING_RANGE) ?? state.inning;
    // An inning with runs stays listed when the current inning moves back, so that no run is dropped unseen.
    const runsByInning = runTexts.slice(0, Math.max(inning, state.runsByInning.at(-1)?.inning ?? 0)).map((texts, index) => ({
        inning: index + 1,
        home: parseInteger(texts.home, RUN_RANGE) ?? 0,
        away: parseInteger(texts.away, RUN_RANGE) ?? 0,
    }));

    const saveScore = handleSubmit(({ half, outs, balls, strikes }) => {
        dispatch(scorePlay(game.id, { type: 'editScore', edit: { inning, half, outs, balls, strikes, runsByInning } }));
        onClose();
    });

    return (
        <BottomSheet
            title="Edit score"
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Save" onPress={saveScore} />}
        >
            <Grid columnCount={width < COLUMN_WIDTH ? 1 : 2}>
                <RowGroup>
                    <StepperField control={control} name="inningText" label="Inning" range={INNING_RANGE} />
                    {CHOICE_FIELDS.map(({ name, label, options }) => (
                        <ListRow key={name} title={label}>
                            <Controller
                                control={control}
                                name={name}
                                render={({ field }) => (
                                    <SegmentedControl<string | number>
                                        label={label}
                                        options={options}
                                        value={field.value}
                                        onChange={field.onChange}
                                        isCompact
                                    />
                                )}
                            />
                        </ListRow>
                    ))}
                </RowGroup>
                <Section title="Runs by inning">
                    <RowGroup>
                        <Row style={styles.runsRow}>
                            <AppText style={styles.inningCell} />
                            {SIDES.map((side) => (
                                <Fill key={side}>
                                    <AppText variant="strong" isCentered>
                                        {getTeamName(game, side)} {getTeamRuns(sumRuns(runsByInning), side)}
                                    </AppText>
                                </Fill>
                            ))}
                        </Row>
                        {runsByInning.map((entry, index) => (
                            <Row key={entry.inning} style={styles.runsRow}>
                                <AppText variant="numeral" size={16} tone="muted" style={[styles.inningCell, styles.inningNumber]}>
                                    {entry.inning}
                                </AppText>
                                {SIDES.map((side) => (
                                    <Fill key={side}>
                                        <StepperField
                                            control={control}
                                            name={`runTexts.${index}.${side}`}
                                            label={`${getTeamName(game, side)} runs in the ${formatOrdinal(entry.inning)}`}
                                            range={RUN_RANGE}
                                            isLabelHidden
                                        />
                                    </Fill>
                                ))}
                            </Row>
                        ))}
                    </RowGroup>
                </Section>
            </Grid>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    runsRow: { alignItems: 'flex-start', gap: 10, marginHorizontal: -8, paddingVertical: 8 },
    inningCell: { minWidth: 16, textAlign: 'center' },
    inningNumber: { paddingTop: 13 },
});
