import { Component } from 'react';
import FailureScreen from './FailureScreen';

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.error) return this.props.children;
    return <FailureScreen error={this.state.error} onRetry={this.props.onRetry} />;
  }
}
