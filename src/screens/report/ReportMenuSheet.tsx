import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { PitchLogLink } from '@/components/games/PitchLogLink';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { GAME_KIND_NOUNS } from '@/domain/labels';
import type { Game } from '@/domain/types';
import { resumeGame } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import type { ReportFormat } from './shareReport';

interface ReportMenuSheetProps {
    game: Game;
    onShare: (reportFormat: ReportFormat) => void;
    onClose: () => void;
}

export function ReportMenuSheet({ game, onShare, onClose }: ReportMenuSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <BottomSheet title="Report" onClose={onClose}>
            <RowGroup>
                <ListRow icon="message-text-outline" title="Send as message" onPress={() => onShare('message')} />
                <ListRow icon="file-pdf-box" title="Share as PDF" onPress={() => onShare('pdf')} />
                <ListRow icon="table" title="Share pitches as CSV" onPress={() => onShare('csv')} />
            </RowGroup>
            <RowGroup>
                <PitchLogLink gameId={game.id} onOpen={onClose} />
                <ListRow icon="play" title={`Resume ${GAME_KIND_NOUNS[game.kind]}`} onPress={() => dispatch(resumeGame(game.id))} />
            </RowGroup>
        </BottomSheet>
    );
}
