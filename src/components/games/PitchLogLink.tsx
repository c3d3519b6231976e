import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '../common/ListRow';

interface PitchLogLinkProps {
    gameId: string;
    value?: string;
    onOpen?: () => void;
}

export function PitchLogLink({ gameId, value, onOpen }: PitchLogLinkProps): ReactElement {
    function openPitchLog(): void {
        onOpen?.();
        router.navigate(`/pitch-log/${gameId}`);
    }

    return <ListRow icon="format-list-numbered" title="Pitch log" value={value} onPress={openPitchLog} />;
}
