import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '../common/ActionButton';
import { StatusMessage, type StatusMessageProps } from '../common/StatusMessage';
import { ScreenFrame } from './ScreenFrame';
import { StackHeader } from './StackHeader';

/** The whole screen for a link whose target does not exist. */
export function MissingContent(props: StatusMessageProps): ReactElement {
    return (
        <ScreenFrame
            header={<StackHeader />}
            footer={<ActionButton label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />}
        >
            <StatusMessage {...props} />
        </ScreenFrame>
    );
}
