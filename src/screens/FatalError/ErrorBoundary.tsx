import { Component, type ReactNode } from 'react';
import { FatalErrorScreen } from './FatalErrorScreen';

interface Props {
  children: ReactNode;
}

interface State {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    return failure ? (
      <FatalErrorScreen
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    ) : (
      this.props.children
    );
  }
}
