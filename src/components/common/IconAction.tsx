import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

interface IconActionProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    isFilled?: boolean;
    isDisabled?: boolean;
}

export function IconAction({ icon, label, onPress, isFilled, isDisabled }: IconActionProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, isFilled && { backgroundColor: colors.tonal }]}
        >
            <AppIcon name={icon} size={isFilled ? 24 : 28} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
