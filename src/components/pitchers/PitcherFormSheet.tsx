import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { MAX_PITCHER_NAME_LENGTH } from '@/domain/limits';
import { THROWS_LABELS } from '@/domain/labels';
import { normalizeName, validateName } from '@/domain/textInput';
import type { Pitcher, Sport } from '@/domain/types';
import { useSingleCall } from '@/hooks/useSingleCall';
import { selectLatestGame } from '@/state/games/gameSelectors';
import { useAppSelector } from '@/state/hooks';
import type { PitcherDetails } from '@/state/pitchers/pitchersSlice';

import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { createOptions, SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../forms/TextField';
import { BottomSheet } from '../overlays/BottomSheet';
import { ArmCareFields } from './ArmCareFields';

interface PitcherFormSheetProps {
    /** The pitcher to edit. Without one, the form adds a pitcher. */
    pitcher?: Pitcher;
    /** The sport of the game that the pitcher is being added to. Without it, the sport of the latest game applies. */
    sport?: Sport;
    onSave: (details: PitcherDetails) => void;
    onDelete?: () => void;
    onClose: () => void;
}

export function PitcherFormSheet({ pitcher, sport, onSave, onDelete, onClose }: PitcherFormSheetProps): ReactElement {
    const latestSport = useAppSelector((state) => selectLatestGame(state, 'game')?.sport);
    const { control, handleSubmit, formState } = useForm<PitcherDetails>({
        defaultValues: { name: pitcher?.name ?? '', throws: pitcher?.throws ?? 'R', armCare: pitcher?.armCare ?? null },
    });

    const savePitcher = handleSubmit(
        useSingleCall((details: PitcherDetails) => {
            onSave({ ...details, name: normalizeName(details.name) });
            onClose();
        }),
    );

    const footer = (
        <ButtonRow>
            {onDelete && <ActionButton label="Delete" variant="danger" flex={1} onPress={onDelete} />}
            <ActionButton label="Save" flex={2} onPress={savePitcher} />
        </ButtonRow>
    );
    return (
        <BottomSheet
            title={pitcher ? 'Edit pitcher' : 'Add pitcher'}
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={footer}
        >
            <TextField
                control={control}
                name="name"
                label="Name"
                validate={(text) => validateName(text, MAX_PITCHER_NAME_LENGTH)}
                onSubmit={savePitcher}
                autoCapitalize="words"
                autoFocus={!pitcher}
            />
            <Controller
                control={control}
                name="throws"
                render={({ field }) => (
                    <SegmentedControl
                        label="Throwing hand"
                        options={createOptions(THROWS_LABELS)}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="armCare"
                render={({ field }) => (
                    <ArmCareFields profile={field.value} sport={sport ?? latestSport} onChange={field.onChange} />
                )}
            />
        </BottomSheet>
    );
}
