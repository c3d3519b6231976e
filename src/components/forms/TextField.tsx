import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADII } from '@/styles/metrics';
import { MAX_FONT_SCALE } from '@/styles/typography';

import { FieldError } from './FieldError';

interface TextFieldProps<Values extends FieldValues> extends Pick<
    TextInputProps,
    'autoFocus' | 'inputMode' | 'autoCapitalize' | 'selectTextOnFocus'
> {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    label: string;
    validate: (text: string) => true | string;
    onSubmit: () => void;
}

export function TextField<Values extends FieldValues>({
    control,
    name,
    label,
    validate,
    onSubmit,
    ...inputProps
}: TextFieldProps<Values>): ReactElement {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name, rules: { validate } });
    return (
        <View>
            <TextInput
                ref={ref}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                onSubmitEditing={() => onSubmit()}
                error={error !== undefined}
                autoCorrect={false}
                autoComplete="off"
                returnKeyType="done"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                outlineStyle={{ borderRadius: RADII.control }}
                {...inputProps}
            />
            <FieldError message={error?.message} />
        </View>
    );
}
