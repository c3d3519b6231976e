import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { describeMoundStatus, describePitchProgress } from '@/domain/moundStatus';

import { useLiveGame } from './LiveGameProvider';

const LIMIT_TONES = { normal: 'muted', warning: 'accent', reached: 'danger' } as const;

/** Keeps a pitcher's count in view while their team bats. */
export function BattingTeamPitcher(): ReactElement | null {
    const status = useLiveGame().battingStatus;
    if (!status) return null;
    const tone = LIMIT_TONES[status.limitLevel];
    return (
        <Row accessible aria-label={`In the dugout: ${describeMoundStatus(status)}`} style={styles.row}>
            <AppIcon name={status.limitLevel === 'normal' ? 'pause-circle-outline' : 'alert'} size={15} tone={tone} />
            <AppText variant="caption" size={13} tone={tone} numberOfLines={1} style={styles.name}>
                {status.name}
            </AppText>
            <AppText variant="strong" size={13} tone={tone}>
                {describePitchProgress(status)}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { gap: 5, paddingHorizontal: 4, paddingTop: 4 },
    name: { flexShrink: 1 },
});
