import type { ReactElement } from 'react';

import { GameCard } from '@/components/games/GameCard';
import { describeHalfInning, formatQuantity } from '@/domain/labels';
import { describePitchProgress, getFollowedSide } from '@/domain/moundStatus';
import { summarizeGame } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { useMoundStatus } from '@/hooks/useMoundStatus';

interface LiveGameCardProps {
    record: GameRecord;
}

export function LiveGameCard({ record }: LiveGameCardProps): ReactElement {
    const { inning, half, outs } = record.state;
    const status = useMoundStatus(record, getFollowedSide(record));
    const situation = {
        heading: `${describeHalfInning(inning, half)} · ${formatQuantity(outs, 'out')}`,
        detail: `${status.name} · ${describePitchProgress(status)}`,
    };
    return <GameCard summary={summarizeGame(record)} textOverrides={record.game.kind === 'game' ? situation : undefined} />;
}
