import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { parseManualSpeed } from '@/domain/radar';
import type { SpeedMeasurement } from '@/domain/types';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { TextField } from '../forms/TextField';
import { SaveButtons } from './SaveButtons';

interface ManualSpeedFormProps {
    onSave: (measurement: SpeedMeasurement) => void;
    onDiscard?: () => void;
}

export function ManualSpeedForm({ onSave, onDiscard }: ManualSpeedFormProps): ReactElement {
    const unit = useAppSelector(selectUnit);
    const { control, handleSubmit, reset, trigger, getFieldState } = useForm({
        defaultValues: { speedText: '' },
        reValidateMode: 'onSubmit',
    });

    // The error message names `unit`.
    useEffect(() => {
        if (getFieldState('speedText').invalid) trigger('speedText');
    }, [unit, getFieldState, trigger]);

    const saveSpeed = handleSubmit(({ speedText }) => {
        const { measurement } = parseManualSpeed(speedText, unit);
        reset();
        if (measurement) onSave(measurement);
    });

    function discardSpeed(): void {
        reset();
        Keyboard.dismiss();
        onDiscard?.();
    }

    return (
        <>
            <TextField
                control={control}
                name="speedText"
                label={`Speed, in ${unit}`}
                inputMode="decimal"
                autoFocus
                validate={(text) => parseManualSpeed(text, unit).error ?? true}
                onSubmit={saveSpeed}
            />
            <SaveButtons onDiscard={discardSpeed} onSave={saveSpeed} />
        </>
    );
}
