import type { ReactElement } from 'react';

import { GameOptionsSheet } from '@/components/live/GameOptionsSheet';

import { ChangePitcherSheet } from './ChangePitcherSheet';
import { EditScoreSheet } from './EditScoreSheet';
import { EndGameSheet } from './EndGameSheet';
import { EndOffer } from './EndOffer';
import { GameMenuSheet, type LiveGameSheet } from './GameMenuSheet';
import { useLiveGame } from './LiveGameProvider';
import { RadarSheet } from './RadarSheet';

interface LiveGameSheetsProps {
    openSheet: LiveGameSheet | null;
    onChange: (sheet: LiveGameSheet | null) => void;
}

export function LiveGameSheets({ openSheet, onChange }: LiveGameSheetsProps): ReactElement {
    const { record, fieldingStatus } = useLiveGame();
    const closeSheet = (): void => onChange(null);
    switch (openSheet) {
        case null:
            return <EndOffer record={record} />;
        case 'menu':
            return <GameMenuSheet gameId={record.game.id} onOpenSheet={onChange} onClose={closeSheet} />;
        case 'radar':
            return <RadarSheet record={record} linePitches={fieldingStatus.pitches} onClose={closeSheet} />;
        case 'changePitcher':
            return <ChangePitcherSheet record={record} onClose={closeSheet} />;
        case 'editScore':
            return <EditScoreSheet record={record} onClose={closeSheet} />;
        case 'options':
            return <GameOptionsSheet game={record.game} onClose={closeSheet} />;
        case 'endGame':
            return <EndGameSheet record={record} title="End the game?" onContinue={closeSheet} />;
    }
}
