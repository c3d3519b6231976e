import type { ReactElement } from 'react';

import { getRestStatus, type RestContext } from '@/domain/armCare/eligibility';
import { explainRestStatus } from '@/domain/armCare/restLabels';
import type { Pitcher } from '@/domain/types';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useToday } from '@/hooks/useNow';

import { Callout } from '../common/Callout';

interface RestNoteProps {
    pitcher: Pitcher;
    restContext: RestContext;
}

/** Says that the rule set of `pitcher` is for the other sport, or, before a second game in a day, what is left of the daily max. */
export function RestNote({ pitcher, restContext: { sport, record } }: RestNoteProps): ReactElement | null {
    const today = useToday();
    const status = getRestStatus(pitcher, useGameSummaries(), today);
    if (!status) return null;
    if (status.rule.sport !== sport) {
        const message = `${pitcher.name} has ${status.rule.sport} rest rules, which don’t count ${sport} games.`;
        return <Callout icon="information" message={message} />;
    }
    const isRepeatOuting = !record && status.isReady && status.period?.date === today;
    return isRepeatOuting ? <Callout icon="information" message={explainRestStatus(status, today)} /> : null;
}
