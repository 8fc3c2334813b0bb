import { Component, type ReactNode } from 'react';
import { ScrubbedError } from '../domain/scrubbedError';
import type { Services } from '../services/services';
import { Crashed } from './Crashed';

interface State {
  crashed: boolean;
}

/** Without it an error in drawing would end the app, with the error's text in the crash report. */
export class ErrorBoundary extends Component<{ services: Services; children: ReactNode }, State> {
  state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.services.monitoring.error(new ScrubbedError(error));
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed services={this.props.services} onRestart={() => this.setState({ crashed: false })} />;
  }
}
