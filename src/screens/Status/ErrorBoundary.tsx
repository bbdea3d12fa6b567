import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { i18next } from '@/locales';
import type { CrashReporter } from '@/services/CrashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen contentStyle={{ justifyContent: 'center' }}>
        <ErrorState message={i18next.t('sync.crash')} onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
