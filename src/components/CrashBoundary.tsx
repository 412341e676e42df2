import { Component, type ReactNode } from 'react';
import { Trouble } from './Trouble';

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Trouble cause="crash" onRetry={() => this.setState({ crashed: false })} />;
  }
}
