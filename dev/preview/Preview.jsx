import { CarSimulator, SetupDisplay } from '../carSimulator/CarSimulator';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';

export function Preview({ services, switches, options }) {
  const screen = options.hasScreen && <PhoneScreen services={services} />;
  if (!options.hasFrame) {
    return screen;
  }
  return (
    <div className="workbench">
      <ControlPanel services={services} switches={switches} options={options} />
      {options.isAutomotive ? (
        <SetupDisplay>{screen}</SetupDisplay>
      ) : (
        <PhoneFrame switches={switches}>{screen}</PhoneFrame>
      )}
      <CarSimulator platform={services.platform} />
    </div>
  );
}
