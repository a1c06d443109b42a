import { useSyncExternalStore } from 'react';
import { PanelSection } from './PanelSection';

const LABELS = {
  isOffline: 'Offline',
  isCellular: 'Cellular',
  isLowStorage: 'Low storage',
  isBackground: 'App in background',
};

export function DeviceSection({ switches }) {
  const values = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <PanelSection title="Device">
      {Object.entries(LABELS).map(([name, label]) => (
        <label key={name} className="panel-row">
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={values[name]}
            onChange={({ target }) => switches.set({ [name]: target.checked })}
          />
        </label>
      ))}
    </PanelSection>
  );
}
