import { SPEED_RANGE } from '../../settings/settingsSchema';
import { formatSpeed } from '../../utils/format';
import { StepperSheet } from './StepperSheet';

const SPEED_PRESETS = [0.8, 1, 1.2, 1.5, 2];

export function SpeedSheet(props) {
  return (
    <StepperSheet
      range={SPEED_RANGE}
      presets={SPEED_PRESETS}
      formatValue={formatSpeed}
      {...props}
    />
  );
}
