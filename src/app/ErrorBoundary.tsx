import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the app with a way to restart it when rendering throws. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        isWholeScreen
        icon={CircleAlert}
        title="Something went wrong"
        description="Your documents, saved markings and place are safe."
      >
        <Button
          label="Back to the Library"
          variant="primary"
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}
