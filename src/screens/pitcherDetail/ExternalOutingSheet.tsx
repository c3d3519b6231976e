import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { ChipGroup, ChoiceChip } from '@/components/common/ChoiceChip';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { StepperField } from '@/components/forms/StepperField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import type { RestRule } from '@/domain/armCare/rules';
import { addLocalDays, formatLocalDate, listLastSevenDays } from '@/domain/localDates';
import { parseInteger } from '@/domain/textInput';
import type { LocalDate } from '@/domain/types';
import { useSingleCall } from '@/hooks/useSingleCall';
import { useAppDispatch } from '@/state/hooks';
import { addExternalOuting } from '@/state/pitchers/pitcherThunks';

interface ExternalOutingSheetProps {
    pitcherId: string;
    rule: RestRule;
    today: LocalDate;
    onClose: () => void;
}

interface OutingFields {
    pitchesText: string;
    inningsText: string;
}

const PITCH_COUNT_RANGE = { min: 1, max: 200 };
const INNING_COUNT_RANGE = { min: 1, max: 20 };

export function ExternalOutingSheet({ pitcherId, rule, today, onClose }: ExternalOutingSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const [date, setDate] = useState(today);
    const { control, handleSubmit, formState } = useForm<OutingFields>({ defaultValues: { pitchesText: '', inningsText: '' } });
    const countsInnings = rule.unit === 'innings';
    const relativeLabels = { [today]: 'Today', [addLocalDays(today, -1)]: 'Yesterday' };

    const saveOuting = useSingleCall(({ pitchesText, inningsText }: OutingFields) => {
        const pitchCount = parseInteger(pitchesText, PITCH_COUNT_RANGE) ?? 0;
        const inningCount = parseInteger(inningsText, INNING_COUNT_RANGE) ?? 0;
        dispatch(addExternalOuting(pitcherId, { date, sport: rule.sport, pitchCount, inningCount }));
        onClose();
    });

    return (
        <BottomSheet
            title="Outing pitched elsewhere"
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Save" onPress={handleSubmit(saveOuting)} />}
        >
            <RowGroup>
                {countsInnings && <StepperField control={control} name="inningsText" label="Innings" range={INNING_COUNT_RANGE} />}
                <StepperField
                    control={control}
                    name="pitchesText"
                    label="Pitches"
                    range={PITCH_COUNT_RANGE}
                    optionalStartValue={countsInnings ? 1 : undefined}
                />
            </RowGroup>
            <Section title="Date">
                <ChipGroup>
                    {listLastSevenDays(today)
                        .reverse()
                        .map((candidate) => (
                            <ChoiceChip
                                key={candidate}
                                label={relativeLabels[candidate] ?? formatLocalDate(candidate)}
                                isSelected={candidate === date}
                                onPress={() => setDate(candidate)}
                            />
                        ))}
                </ChipGroup>
            </Section>
        </BottomSheet>
    );
}
