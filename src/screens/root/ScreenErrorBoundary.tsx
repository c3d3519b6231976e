import { router, type ErrorBoundaryProps } from 'expo-router';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface BoundaryState {
    hasError: boolean;
}

/** Confines a render error to its screen, so that the store, its unsaved changes and the navigator stay alive. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
    state: BoundaryState = { hasError: false };

    static getDerivedStateFromError(): BoundaryState {
        return { hasError: true };
    }

    render(): ReactNode {
        if (!this.state.hasError) return this.props.children;
        return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} onGoHome={() => router.dismissTo('/')} />;
    }
}

/** Expo Router shows this for a render error outside any screen. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
    return <RecoveryScreen onRetry={retry} />;
}
