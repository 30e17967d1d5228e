import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashFallback } from './CrashFallback';

/** Replaces a tree that threw while rendering with a screen that remounts it. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
