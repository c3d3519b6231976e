import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MAX_BALLS, MAX_OUTS, MAX_STRIKES } from '@/domain/scoring';
import type { GameState } from '@/domain/types';
import { RADII } from '@/styles/metrics';
import { LAMP_COLORS, palette } from '@/styles/palette';

interface CountLampsProps extends Pick<GameState, 'balls' | 'strikes' | 'outs'> {
    scale: number;
}

interface LampGroupProps {
    label: string;
    litCount: number;
    lampCount: number;
    color: string;
    scale: number;
}

export const LAMPS_HEIGHT = 38;

const Lamp = memo(function Lamp({ diameter, litColor }: { diameter: number; litColor: string | null }): ReactElement {
    const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
    return <View style={[shape, litColor === null ? styles.unlit : { backgroundColor: litColor }]} />;
});

const LampGroup = memo(function LampGroup({ label, litCount, lampCount, color, scale }: LampGroupProps): ReactElement {
    return (
        <View style={[styles.group, { gap: 5 * scale }]}>
            <AppText variant="numeral" size={20 * scale} tone="muted" allowFontScaling={false}>
                {label}
            </AppText>
            {Array.from({ length: lampCount }, (_value, index) => (
                <Lamp key={index} diameter={Math.round(19 * scale)} litColor={index < litCount ? color : null} />
            ))}
        </View>
    );
});

/** Hidden from screen readers, because the scoreboard's sentence already has the count and the outs. */
export function CountLamps({ balls, strikes, outs, scale }: CountLampsProps): ReactElement {
    return (
        <View aria-hidden style={[styles.panel, { height: LAMPS_HEIGHT * scale }]}>
            <LampGroup label="B" litCount={balls} lampCount={MAX_BALLS} color={LAMP_COLORS.balls} scale={scale} />
            <LampGroup label="S" litCount={strikes} lampCount={MAX_STRIKES} color={LAMP_COLORS.strikes} scale={scale} />
            <LampGroup label="OUT" litCount={outs} lampCount={MAX_OUTS} color={LAMP_COLORS.outs} scale={scale} />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        justifyContent: 'space-around',
        borderRadius: RADII.control,
        backgroundColor: palette.navyPanel,
    },
    group: { flexDirection: 'row', alignItems: 'center' },
    unlit: { borderWidth: 2, borderColor: palette.slate500 },
});
