import { useSyncExternalStore } from 'react';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';

function getNetworkIcon({ isOffline, isCellular }) {
  if (isOffline) {
    return Plane;
  }
  return isCellular ? Signal : Wifi;
}

export function PhoneFrame({ switches, children }) {
  const values = useSyncExternalStore(switches.subscribe, switches.get);
  const NetworkIcon = getNetworkIcon(values);

  return (
    <section className="phone" aria-label="Phone">
      {children}
      {values.isBackground && (
        <button
          className="phone-home-screen"
          onClick={() => switches.set({ isBackground: false })}
        >
          Milepost is in the background. Select to return.
        </button>
      )}
      <div className="phone-system-bars" aria-hidden>
        <span>9:41</span>
        <NetworkIcon size={17} color="currentColor" />
        <BatteryFull size={21} color="currentColor" />
      </div>
    </section>
  );
}
