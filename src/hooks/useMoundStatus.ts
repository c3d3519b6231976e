import { useMemo } from 'react';

import { getOutingGuidance } from '@/domain/armCare/guidance';
import { getOutingProgress } from '@/domain/armCare/outingProgress';
import { getRestRuleForSport } from '@/domain/armCare/rules';
import { listRecentOutings, type DatedOuting } from '@/domain/armCare/workload';
import { getActiveLineKey } from '@/domain/lineKeys';
import { getMoundStatus, type MoundStatus } from '@/domain/moundStatus';
import type { GameRecord, LocalDate, Pitcher, Side } from '@/domain/types';
import { useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';

import { useGameSummaries } from './useGameSummaries';
import { useNow } from './useNow';

/** No dependency changes with a pitch, so a tap never searches the history. */
function useOutingsOutsideGame(gameId: string, pitcher: Pitcher | undefined, date: LocalDate | undefined): DatedOuting[] {
    const otherSummaries = useGameSummaries(gameId);
    return useMemo(
        () => (pitcher && date ? listRecentOutings(pitcher, otherSummaries, date) : []),
        [pitcher, otherSummaries, date],
    );
}

export function useMoundStatus(record: GameRecord, side: Side): MoundStatus {
    const { game, state } = record;
    const now = useNow();
    const pitchersById = useAppSelector(selectPitchersById);
    const pitcher = pitchersById[getActiveLineKey(state, side)];
    const rule = game.kind === 'game' ? getRestRuleForSport(pitcher, game.sport) : null;
    const progress = pitcher && rule ? getOutingProgress(record, pitcher.id, now) : null;
    const otherOutings = useOutingsOutsideGame(game.id, pitcher, progress?.date);
    const guidance = rule && progress ? getOutingGuidance(rule, record, progress, otherOutings) : null;
    return getMoundStatus(record, side, pitchersById, guidance);
}
