import { router, type ErrorBoundaryProps } from 'expo-router';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ScreenErrorBoundaryProps extends PropsWithChildren {
    /** True around the navigator itself, whose error leaves no route to go to. */
    isOutsideNavigator?: boolean;
}

interface BoundaryState {
    hasError: boolean;
}

/** Confines a render error to `children`, so that the store and its unsaved changes survive it. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, BoundaryState> {
    state: BoundaryState = { hasError: false };

    static getDerivedStateFromError(): BoundaryState {
        return { hasError: true };
    }

    private readonly clearError = (): void => this.setState({ hasError: false });

    private readonly goHome = (): void => {
        router.dismissTo('/');
        // The tabs share one boundary, which stays mounted on Home.
        this.clearError();
    };

    render(): ReactNode {
        if (!this.state.hasError) return this.props.children;
        return <RecoveryScreen onRetry={this.clearError} onGoHome={this.props.isOutsideNavigator ? undefined : this.goHome} />;
    }
}

/** Expo Router shows this for a render error in `RootLayout` itself. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
    return <RecoveryScreen onRetry={retry} />;
}
