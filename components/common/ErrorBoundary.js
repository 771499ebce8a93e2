import { Component } from 'react';

/** Renders the `fallback` component after a render error below it. Stored data is not affected. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onReset={() => this.setState({ hasError: false })} /> : children;
  }
}
