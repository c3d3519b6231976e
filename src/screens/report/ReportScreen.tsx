import { useMemo, useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconAction } from '@/components/common/IconAction';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { DeleteGameDialog } from '@/components/games/DeleteGameDialog';
import { GameLoader } from '@/components/games/GameLoader';
import { PitchLogLink } from '@/components/games/PitchLogLink';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatPitchCount, formatStartTime } from '@/domain/labels';
import { buildGameReport, ESTIMATE_FOOTNOTE, STRIKE_PERCENT_FOOTNOTE } from '@/domain/report/reportModel';
import { summarizeGame } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useSharing } from '@/hooks/useSharing';
import { useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';
import { selectUnit } from '@/state/settings/settingsSlice';

import { PitchingLineCard } from './PitchingLineCard';
import { ReportHero } from './ReportHero';
import { ReportMenuSheet } from './ReportMenuSheet';
import { shareReport, type ReportFormat } from './shareReport';
import { TryoutTable } from './TryoutTable';

function Report({ record }: { record: GameRecord }): ReactElement {
    const { game } = record;
    const pitchersById = useAppSelector(selectPitchersById);
    const unit = useAppSelector(selectUnit);
    const otherSummaries = useGameSummaries(game.id);
    const report = useMemo(
        () => buildGameReport(record, { pitchersById, otherSummaries, unit }),
        [record, pitchersById, otherSummaries, unit],
    );
    const { isSharing, startSharing } = useSharing();
    const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
    const lines = report.sections.flatMap((section) => section.lines);
    const footnotes = [report.subtitle, game.kind === 'game' && STRIKE_PERCENT_FOOTNOTE, report.hasEstimates && ESTIMATE_FOOTNOTE];

    function shareAs(reportFormat: ReportFormat): void {
        setOverlay(null);
        startSharing((sharing) => shareReport(sharing, report, reportFormat));
    }

    const header = (
        <StackHeader title={formatStartTime(game.startedAt)}>
            <IconAction icon="dots-horizontal" label="More actions" onPress={() => setOverlay('menu')} />
        </StackHeader>
    );
    const footer = (
        <ButtonRow>
            <ActionButton label="Delete" variant="danger" flex={1} onPress={() => setOverlay('delete')} />
            <ActionButton
                label="Share"
                icon="share-variant"
                flex={2}
                isBusy={isSharing}
                onPress={() => shareAs('text')}
                testID="report-share"
            />
        </ButtonRow>
    );
    return (
        <ScreenFrame header={header} footer={footer}>
            <ScrollContent hero={<ReportHero report={report} />}>
                {game.kind === 'bullpen' && lines.length > 1 && <TryoutTable lines={lines} unit={unit} />}
                {report.sections.map((section, index) => (
                    <Section key={index} title={section.title}>
                        {section.lines.map((line) => (
                            <PitchingLineCard key={line.key} line={line} kind={game.kind} unit={unit} />
                        ))}
                    </Section>
                ))}
                <RowGroup>
                    <PitchLogLink gameId={game.id} value={formatPitchCount(report.log.length)} />
                </RowGroup>
                <AppText variant="caption" tone="muted">
                    {footnotes.filter(Boolean).join(' ')}
                </AppText>
            </ScrollContent>
            {overlay === 'menu' && <ReportMenuSheet game={game} onShare={shareAs} onClose={() => setOverlay(null)} />}
            {overlay === 'delete' && <DeleteGameDialog summary={summarizeGame(record)} onCancel={() => setOverlay(null)} />}
        </ScreenFrame>
    );
}

export function ReportScreen(): ReactElement {
    return <GameLoader accepts={({ status }) => status === 'final'} renderGame={(record) => <Report record={record} />} />;
}
