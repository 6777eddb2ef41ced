import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryState {
  crash: { error: unknown } | null;
}

/** Replaces `children` with `CrashScreen` when they throw. A restart mounts them on the same store. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  CrashBoundaryState
> {
  state: CrashBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { crash: { error } };
  }

  render() {
    const { crash } = this.state;
    return crash ? (
      <CrashScreen
        error={crash.error}
        onRestart={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}
