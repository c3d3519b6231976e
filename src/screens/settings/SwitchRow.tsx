import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/components/common/AppIcon';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { palette } from '@/styles/palette';

interface SwitchRowProps {
    icon: IconName;
    title: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the platform's switch alone is too small for a thumb. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactElement {
    return (
        <Touchable role="switch" aria-label={title} aria-checked={isOn} onPress={() => onChange(!isOn)}>
            <ListRow icon={icon} title={title}>
                <View aria-hidden style={styles.indicator}>
                    <Switch value={isOn} color={palette.green} />
                </View>
            </ListRow>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
});
