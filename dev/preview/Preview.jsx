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
      <PhoneFrame switches={switches}>{screen}</PhoneFrame>
    </div>
  );
}
