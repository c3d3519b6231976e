import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { TextField } from '@/components/forms/TextField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { TeamMarker } from '@/components/scoreboard/TeamMarker';
import { MAX_TEAM_NAME_LENGTH } from '@/domain/limits';
import { normalizeName, validateName } from '@/domain/textInput';
import { useLayout } from '@/hooks/useLayout';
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
    const { isWide } = useLayout();
    const { control, handleSubmit, formState } = useForm({ defaultValues: team });
    const { value: selectedColor, onChange: chooseColor } = useController({ control, name: 'color' }).field;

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
                <View style={styles.swatches}>
                    {TEAM_COLORS.map(({ name, value }) => (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-label={name}
                            aria-checked={value === selectedColor}
                            onPress={() => chooseColor(value)}
                            style={[styles.cell, isWide && styles.wideCell]}
                        >
                            <View
                                style={[styles.swatch, { borderColor: value === selectedColor ? colors.selected : 'transparent' }]}
                            >
                                <TeamMarker color={value} width={36} height={36} />
                            </View>
                        </Touchable>
                    ))}
                </View>
            </Section>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
    cell: { width: '16.6%', alignItems: 'center' },
    wideCell: { width: '11.1%' },
    swatch: { padding: 2, borderRadius: RADII.pill, borderWidth: 3 },
});
