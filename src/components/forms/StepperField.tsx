import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { clampToRange, type NumberRange } from '@/domain/limits';
import { parseDecimal, validateInteger } from '@/domain/textInput';
import { MIN_TARGET_SIZE } from '@/styles/metrics';
import { useColors } from '@/styles/theme';
import { TEXT_VARIANTS } from '@/styles/typography';

import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Fill, Row } from '../common/Row';
import { FieldError } from './FieldError';

export interface StepperFieldProps<Values extends FieldValues> {
    control: Control<Values>;
    /** The field holds the text as typed, so that invalid input stays for the user to correct. */
    name: FieldPathByValue<Values, string>;
    label: string;
    description?: string;
    range: NumberRange;
    step?: number;
    /** Makes the field optional: the plus button starts from this value, and stepping below the range clears the field. */
    optionalStartValue?: number;
    /** Leaves `label` to screen readers. */
    isLabelHidden?: boolean;
    onEdit?: () => void;
}

/** A whole number that can be stepped or typed. */
export function StepperField<Values extends FieldValues>(props: StepperFieldProps<Values>): ReactElement {
    const { control, name, label, description, range, step = 1, optionalStartValue, isLabelHidden, onEdit } = props;
    const colors = useColors();
    const isOptional = optionalStartValue !== undefined;
    const validate = (text: string): true | string => (isOptional && text.trim() === '') || validateInteger(text, range);
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name, rules: { validate, onChange: onEdit } });

    function stepBy(delta: number): void {
        const current = parseDecimal(value);
        if (current === null) onChange(isOptional && delta < 0 ? '' : String(optionalStartValue ?? range.min));
        else if (isOptional && current + delta < range.min) onChange('');
        else onChange(String(clampToRange(Math.round(current) + delta, range)));
    }

    const stepper = (
        <View style={styles.stepper}>
            <IconAction icon="minus" label={`Decrease ${label}`} isFilled onPress={() => stepBy(-step)} />
            <TextInput
                ref={ref}
                aria-label={label}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
                placeholder={isOptional ? 'None' : '0'}
                placeholderTextColor={colors.muted}
                allowFontScaling={false}
                style={[styles.input, { color: error ? colors.danger : colors.text }]}
            />
            <IconAction icon="plus" label={`Increase ${label}`} isFilled onPress={() => stepBy(step)} />
        </View>
    );
    if (isLabelHidden) {
        return (
            <View>
                {stepper}
                <FieldError message={error?.message} />
            </View>
        );
    }
    return (
        <Row style={styles.row}>
            <Fill>
                <AppText variant="strong">{label}</AppText>
                {description !== undefined && !error && (
                    <AppText variant="caption" tone="muted">
                        {description}
                    </AppText>
                )}
                <FieldError message={error?.message} />
            </Fill>
            {stepper}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 6 },
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    input: {
        ...TEXT_VARIANTS.numeral,
        width: 58,
        minWidth: 28,
        height: MIN_TARGET_SIZE,
        flexShrink: 1,
        padding: 0,
        textAlign: 'center',
    },
});
