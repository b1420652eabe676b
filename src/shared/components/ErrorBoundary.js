import { Component } from 'react';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        detail={String(this.state.error)}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
