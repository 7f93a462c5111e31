import { Component, type PropsWithChildren } from 'react';
import { RenderErrorScreen } from './RenderErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

/** Resetting remounts the children, which returns a navigator to its first screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasError ? (
      <RenderErrorScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
