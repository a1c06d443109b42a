import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Restarting mounts the screens again. The services, and so playback, keep running. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Your podcasts, downloads and positions are safe."
      >
        <Button
          label="Restart"
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}
