import type { ReactElement } from 'react';

import { getRestStatusForGame, type RestContext } from '@/domain/armCare/eligibility';
import { explainRestStatus } from '@/domain/armCare/restLabels';
import { getLocalDate } from '@/domain/localDates';
import type { Pitcher } from '@/domain/types';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/state/hooks';
import { selectPitcher } from '@/state/pitchers/pitchersSlice';

import { Callout } from '../common/Callout';
import { UnreadableGameWarning } from './UnreadableGameWarning';

interface RestWarningProps {
    pitcherId: string | null;
    /** Undefined for a bullpen, which no rest rule restricts. */
    restContext: RestContext | undefined;
}

/** Returns a function that says why and until when a pitcher rests, or returns null when they may pitch. */
export function useRestWarnings(restContext: RestContext | undefined): (pitcher: Pitcher) => string | null {
    const otherSummaries = useGameSummaries(restContext?.record?.game.id);
    const now = useNow();
    return (pitcher) => {
        const status = restContext && getRestStatusForGame(pitcher, restContext, otherSummaries, now);
        return status && !status.isReady ? `${pitcher.name} is resting. ${explainRestStatus(status, getLocalDate(now))}` : null;
    };
}

/** Belongs beside the button that puts the pitcher in, where it cannot scroll out of view. */
export function RestWarning({ pitcherId, restContext }: RestWarningProps): ReactElement | null {
    const getRestWarning = useRestWarnings(restContext);
    const pitcher = useAppSelector((state) => selectPitcher(state, pitcherId));
    const warning = pitcher && getRestWarning(pitcher);
    if (warning) return <Callout icon="sleep" message={warning} />;
    return restContext && pitcher?.armCare ? <UnreadableGameWarning /> : null;
}
