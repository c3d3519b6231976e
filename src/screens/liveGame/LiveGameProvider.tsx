import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { describeMoundStatus, type MoundStatus } from '@/domain/moundStatus';
import { describeLastAction, describeScoreboard } from '@/domain/scoreboardLabels';
import { getBattingSide, getFieldingSide } from '@/domain/sides';
import type { GameRecord } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLimitAlert } from '@/hooks/useLimitAlert';
import { useMoundStatus } from '@/hooks/useMoundStatus';

interface LiveGameProviderProps {
    record: GameRecord;
    children: ReactNode;
}

interface LiveGame {
    record: GameRecord;
    fieldingStatus: MoundStatus;
    /** Null when one pitcher throws for both teams. */
    battingStatus: MoundStatus | null;
}

const LiveGameContext = createContext<LiveGame | null>(null);

/** Alerts and announces each action, and passes the game to the parts that show it, so that a tap renders only those. */
export function LiveGameProvider({ record, children }: LiveGameProviderProps): ReactElement {
    const { game, state } = record;
    // Each side is watched by itself, so that a pitch that reaches the limit and also ends the half still alerts.
    const statuses = { home: useMoundStatus(record, 'home'), away: useMoundStatus(record, 'away') };
    const isSamePitcher = statuses.home.lineKey === statuses.away.lineKey;
    useLimitAlert(statuses.home);
    useLimitAlert(statuses.away, !isSamePitcher);

    const fieldingStatus = statuses[getFieldingSide(state.half)];
    const battingStatus = isSamePitcher ? null : statuses[getBattingSide(state.half)];
    const lastAction = describeLastAction(game, state) ?? 'No plays yet';
    useAnnouncement(`${lastAction}. ${describeScoreboard(game, state)} ${describeMoundStatus(fieldingStatus)}`, state);

    return <LiveGameContext value={{ record, fieldingStatus, battingStatus }}>{children}</LiveGameContext>;
}

export function useLiveGame(): LiveGame {
    const liveGame = useContext(LiveGameContext);
    if (!liveGame) throw new Error('useLiveGame requires a LiveGameProvider ancestor');
    return liveGame;
}
