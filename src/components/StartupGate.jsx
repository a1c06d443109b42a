import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { getUserMessage } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shows its children once the services have started. */
export function StartupGate({ children }) {
  const services = useServices();
  const [isStarted, setIsStarted] = useState(false);
  const [error, setError] = useState(null);

  const startServices = useCallback(() => {
    services.start().then(() => setIsStarted(true), setError);
  }, [services]);
  useEffect(startServices, [startServices]);

  if (isStarted) {
    return children;
  }
  return (
    error && (
      <EmptyState
        icon={CircleAlert}
        title="Couldn't open your library"
        message={getUserMessage(error)}
      >
        <Button label="Try again" onPress={startServices} />
      </EmptyState>
    )
  );
}
