import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PITCH_LIMIT_RANGE } from '@/domain/limits';
import type { GameKind } from '@/domain/types';

import { StepperField, type StepperFieldProps } from './StepperField';

interface PitchLimitFieldProps<Values extends FieldValues> extends Pick<
    StepperFieldProps<Values>,
    'control' | 'name' | 'description' | 'onEdit'
> {
    kind: GameKind;
}

const START_LIMITS: Record<GameKind, number> = { game: 75, bullpen: 30 };

export function PitchLimitField<Values extends FieldValues>({
    kind,
    description = 'Optional',
    ...fieldProps
}: PitchLimitFieldProps<Values>): ReactElement {
    return (
        <StepperField
            label="Pitch limit"
            description={description}
            range={PITCH_LIMIT_RANGE}
            step={5}
            optionalStartValue={START_LIMITS[kind]}
            {...fieldProps}
        />
    );
}
