import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DISTANCE_PRESETS_M, formatDistance, formatDistanceRange, parseDistance } from '@/domain/distance';
import { SPORT_LABELS } from '@/domain/labels';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { ActionButton } from '../common/ActionButton';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { Section } from '../common/Section';
import { createOptions } from '../common/SegmentedControl';
import { TextField } from '../forms/TextField';
import { Grid } from '../layout/Grid';
import { BottomSheet } from '../overlays/BottomSheet';

interface DistanceSheetProps {
    distanceM: number | null;
    onChange: (distanceM: number) => void;
    onClose: () => void;
    /** Further choices, above the presets. */
    children?: ReactNode;
}

export function DistanceSheet({ distanceM, onChange, onClose, children }: DistanceSheetProps): ReactElement {
    const unit = useAppSelector(selectUnit);
    const { control, handleSubmit, formState } = useForm({ defaultValues: { distanceText: '' } });

    function chooseDistance(selectedM: number | null): void {
        if (selectedM !== null) onChange(selectedM);
        onClose();
    }

    const saveTypedDistance = handleSubmit(({ distanceText }) => chooseDistance(parseDistance(distanceText, unit)));

    return (
        <BottomSheet
            title="Pitching distance"
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Done" onPress={saveTypedDistance} />}
        >
            {children}
            <Grid>
                {createOptions(SPORT_LABELS).map(({ value: sport, label }) => (
                    <Section key={sport} title={label}>
                        <ChipGroup>
                            {DISTANCE_PRESETS_M[sport].map((presetM) => (
                                <ChoiceChip
                                    key={presetM}
                                    label={formatDistance(presetM, unit)}
                                    isSelected={presetM === distanceM}
                                    onPress={() => chooseDistance(presetM)}
                                />
                            ))}
                        </ChipGroup>
                    </Section>
                ))}
            </Grid>
            <TextField
                control={control}
                name="distanceText"
                label={`Other distance, in ${unit === 'mph' ? 'feet' : 'meters'}`}
                inputMode="decimal"
                validate={(text) =>
                    text.trim() === '' ||
                    parseDistance(text, unit) !== null ||
                    `Enter a distance from ${formatDistanceRange(unit)}.`
                }
                onSubmit={saveTypedDistance}
            />
        </BottomSheet>
    );
}
