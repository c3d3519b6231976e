import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ChipGroup } from '@/components/common/ChoiceChip';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { TextField } from '@/components/forms/TextField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { TeamMarker } from '@/components/scoreboard/TeamMarker';
import { MAX_TEAM_NAME_LENGTH } from '@/domain/limits';
import { normalizeName, validateName } from '@/domain/textInput';
import { RADII } from '@/styles/metrics';
import { TEAM_COLORS } from '@/styles/teamColors';
import { useColors } from '@/styles/theme';

interface Team {
    name: string;
    color: string;
}

interface TeamSheetProps {
    title: string;
    team: Team;
    onSave: (team: Team) => void;
    onClose: () => void;
}

export function TeamSheet({ title, team, onSave, onClose }: TeamSheetProps): ReactElement {
    const colors = useColors();
    const { control, handleSubmit, formState } = useForm({ defaultValues: team });
    const { value: selectedColor, onChange: selectColor } = useController({ control, name: 'color' }).field;

    const saveTeam = handleSubmit(({ name, color }) => {
        onSave({ name: normalizeName(name), color });
        onClose();
    });

    return (
        <BottomSheet
            title={title}
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Save" onPress={saveTeam} />}
        >
            <TextField
                control={control}
                name="name"
                label="Team name"
                autoCapitalize="words"
                selectTextOnFocus
                validate={(text) => validateName(text, MAX_TEAM_NAME_LENGTH)}
                onSubmit={saveTeam}
            />
            <Section title={`Color: ${TEAM_COLORS.find(({ value }) => value === selectedColor)?.name ?? 'Custom'}`}>
                <ChipGroup>
                    {TEAM_COLORS.map(({ name, value }) => (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-label={name}
                            aria-checked={value === selectedColor}
                            onPress={() => selectColor(value)}
                            style={[styles.swatch, { borderColor: value === selectedColor ? colors.selected : 'transparent' }]}
                        >
                            <TeamMarker color={value} width={38} height={38} />
                        </Touchable>
                    ))}
                </ChipGroup>
            </Section>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    swatch: { padding: 3, borderRadius: RADII.pill, borderWidth: 3 },
});
