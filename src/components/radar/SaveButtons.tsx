import type { ReactElement } from 'react';

import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';

interface SaveButtonsProps {
    onDiscard: () => void;
    onSave: () => void;
    isDisabled?: boolean;
}

export function SaveButtons({ onDiscard, onSave, isDisabled }: SaveButtonsProps): ReactElement {
    return (
        <ButtonRow>
            <ActionButton label="Discard" variant="secondary" flex={1} isDisabled={isDisabled} onPress={onDiscard} />
            <ActionButton label="Save" flex={1} isDisabled={isDisabled} onPress={onSave} />
        </ButtonRow>
    );
}
