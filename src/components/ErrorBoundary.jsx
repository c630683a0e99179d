import { Component } from 'react';
import { CrashScreen } from './CrashScreen';

/** Replaces children that throw while rendering with a CrashScreen. React logs the error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

/** The `screenLayout` of a navigator, which keeps the other screens and the tab bar working. */
export function renderInErrorBoundary({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
