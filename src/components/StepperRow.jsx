import { useOverlays } from '../hooks/useOverlays';
import { StepperSheet } from '../overlays/sheets/StepperSheet';
import { LinkRow } from './SettingRows';

/** A setting row that shows a number and opens a `StepperSheet` to change it. */
export function StepperRow({ label, value, formatValue, ...sheetProps }) {
  const { openSheet } = useOverlays();
  const openStepper = () =>
    openSheet(
      <StepperSheet
        title={label}
        initialValue={value}
        formatValue={formatValue}
        {...sheetProps}
      />,
    );
  return (
    <LinkRow label={label} value={formatValue(value)} onPress={openStepper} />
  );
}
