import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { getDailyPitchMax } from '@/domain/armCare/rules';
import { INNINGS_PLANNED_RANGE, PITCH_LIMIT_RANGE } from '@/domain/limits';
import { parseInteger } from '@/domain/textInput';
import type { GameKind, GameSetup, Sport } from '@/domain/types';
import { selectInitialSetup } from '@/state/games/setupDefaults';
import { useAppStore } from '@/state/hooks';
import { selectPitcher } from '@/state/pitchers/pitchersSlice';

interface NumberFields {
    inningsText: string;
    limitText: string;
}

interface SetupForm {
    /** Everything but the number fields, which `control` holds as text. */
    setup: GameSetup;
    control: Control<NumberFields>;
    isLimitAutomatic: boolean;
    applyChoices: (choices: Partial<GameSetup>) => void;
    changeSport: (sport: Sport) => void;
    markEdited: (field: keyof NumberFields) => void;
    submitSetup: (onValid: (setup: GameSetup) => void) => void;
}

export function useSetupForm(kind: GameKind): SetupForm {
    const store = useAppStore();
    const [defaults, setDefaults] = useState(() => selectInitialSetup(store.getState(), kind));
    // What the user has chosen stays when the sport changes, except the distance. The rest follows that sport's last game.
    const [choices, setChoices] = useState<Partial<GameSetup>>({});
    const [editedFields, setEditedFields] = useState<Partial<Record<keyof NumberFields, true>>>({});

    function hasUserLimit({ pitchLimit, isPitchLimitAutomatic }: GameSetup): boolean {
        return pitchLimit !== null && !isPitchLimitAutomatic;
    }

    /** A limit that the user set for the last game stands. Otherwise the pitcher's daily max fills it in. */
    function getDefaultLimitText(candidate: GameSetup): string {
        if (hasUserLimit(candidate)) return String(candidate.pitchLimit);
        if (kind === 'bullpen') return '';
        return String(getDailyPitchMax(selectPitcher(store.getState(), candidate.startingPitcherId), candidate.sport) ?? '');
    }

    const { control, setValue, handleSubmit } = useForm<NumberFields>({
        defaultValues: { inningsText: String(defaults.inningsPlanned), limitText: getDefaultLimitText(defaults) },
        mode: 'onTouched',
    });
    const setup = { ...defaults, ...choices };
    const hasLimit = useWatch({ control, name: 'limitText' }) !== '';
    const isLimitAutomatic = hasLimit && !editedFields.limitText && !hasUserLimit(defaults);

    function updateSetup(nextDefaults: GameSetup, nextChoices: Partial<GameSetup>): void {
        setDefaults(nextDefaults);
        setChoices(nextChoices);
        if (!editedFields.inningsText) setValue('inningsText', String(nextDefaults.inningsPlanned));
        if (!editedFields.limitText) setValue('limitText', getDefaultLimitText({ ...nextDefaults, ...nextChoices }));
    }

    function changeSport(sport: Sport): void {
        if (sport === setup.sport) return;
        const sportDefaults = selectInitialSetup(store.getState(), kind, sport);
        updateSetup(sportDefaults, { ...choices, distanceM: sportDefaults.distanceM });
    }

    function submitSetup(onValid: (validSetup: GameSetup) => void): void {
        handleSubmit(({ inningsText, limitText }) =>
            onValid({
                ...setup,
                inningsPlanned: parseInteger(inningsText, INNINGS_PLANNED_RANGE) ?? setup.inningsPlanned,
                pitchLimit: parseInteger(limitText, PITCH_LIMIT_RANGE),
                isPitchLimitAutomatic: isLimitAutomatic,
            }),
        )();
    }

    return {
        setup,
        control,
        isLimitAutomatic,
        applyChoices: (changes) => updateSetup(defaults, { ...choices, ...changes }),
        changeSport,
        markEdited: (field) => setEditedFields((fields) => ({ ...fields, [field]: true })),
        submitSetup,
    };
}
