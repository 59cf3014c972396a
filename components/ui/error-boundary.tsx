import { Component, type ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render; "Try again" mounts it afresh. Needs a SafeAreaProvider. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen contentClassName="justify-center">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your plan and saved workouts are still on this phone."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
