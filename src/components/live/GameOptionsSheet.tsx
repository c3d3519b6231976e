import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { INNINGS_PLANNED_RANGE, PITCH_LIMIT_RANGE } from '@/domain/limits';
import { parseInteger } from '@/domain/textInput';
import type { Game } from '@/domain/types';
import { changeGameOptions } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { ActionButton } from '../common/ActionButton';
import { RowGroup } from '../common/RowGroup';
import { PitchLimitField } from '../forms/PitchLimitField';
import { StepperField } from '../forms/StepperField';
import { BottomSheet } from '../overlays/BottomSheet';

interface GameOptionsSheetProps {
    game: Game;
    onClose: () => void;
}

export const GAME_OPTIONS_TITLES = { game: 'Limit and innings', bullpen: 'Change limit' };

export function GameOptionsSheet({ game, onClose }: GameOptionsSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { limitText: String(game.pitchLimit ?? ''), inningsText: String(game.inningsPlanned) },
    });

    const saveOptions = handleSubmit(({ limitText, inningsText }) => {
        const pitchLimit = parseInteger(limitText, PITCH_LIMIT_RANGE);
        const isPitchLimitAutomatic = game.isPitchLimitAutomatic && pitchLimit === game.pitchLimit;
        const inningsPlanned = parseInteger(inningsText, INNINGS_PLANNED_RANGE) ?? game.inningsPlanned;
        dispatch(changeGameOptions(game.id, { pitchLimit, isPitchLimitAutomatic, inningsPlanned }));
        onClose();
    });

    return (
        <BottomSheet
            title={GAME_OPTIONS_TITLES[game.kind]}
            hasUnsavedInput={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Save" onPress={saveOptions} />}
        >
            <RowGroup>
                <PitchLimitField control={control} name="limitText" kind={game.kind} />
                {game.kind === 'game' && (
                    <StepperField control={control} name="inningsText" label="Innings" range={INNINGS_PLANNED_RANGE} />
                )}
            </RowGroup>
        </BottomSheet>
    );
}
