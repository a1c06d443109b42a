import CarFront from 'lucide-react-native/icons/car-front';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import './carSimulator.css';
import './headUnit.css';
import { CarButton } from './CarParts';
import { HeadUnit } from './HeadUnit';
import { SteeringWheel } from './SteeringWheel';

function DisconnectedScreen({ onConnect }) {
  return (
    <div className="car-message">
      <CarFront size={56} color="#e09971" strokeWidth={1.4} />
      <h2>Not connected</h2>
      <button className="car-connect" onClick={onConnect}>
        Connect
      </button>
    </div>
  );
}

/** Takes the phone's position for a built-in system, whose only app screen is setup. */
export function SetupDisplay({ children }) {
  return (
    <section className="car-screen car-setup" aria-label="Car setup">
      {children}
    </section>
  );
}

export function CarSimulator({ platform }) {
  const [isConnected, setIsConnected] = useState(false);

  function updateConnection(value) {
    setIsConnected(value);
    platform.car.setConnected(value);
  }

  return (
    <section className="car" aria-label="Car">
      <div className="car-screen" role="group" aria-label="Car screen">
        {isConnected ? (
          <HeadUnit platform={platform} />
        ) : (
          <DisconnectedScreen onConnect={() => updateConnection(true)} />
        )}
      </div>
      <div className="car-console">
        <SteeringWheel
          sendRemote={platform.player.sendRemote}
          isDisabled={!isConnected}
        />
        <CarButton
          className="car-disconnect"
          icon={Unplug}
          size={18}
          disabled={!isConnected}
          onClick={() => updateConnection(false)}
        >
          Disconnect
        </CarButton>
      </div>
    </section>
  );
}
