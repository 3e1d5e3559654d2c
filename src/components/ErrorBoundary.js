import { Component } from 'react';

import { EmptyState } from './ui/index.js';

/** Replaces content that failed to render with a recovery notice, wrapped by `renderPage`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return this.props.renderPage(
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title="Something went wrong"
        message="Your drafts and unsent work are safe on this device. If this happens again, close Daymark and reopen it."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
      />,
    );
  }
}
