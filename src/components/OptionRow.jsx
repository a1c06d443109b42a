import { useOverlays } from '../hooks/useOverlays';
import { OptionSheet } from '../overlays/sheets/SheetParts';
import { LinkRow } from './SettingRows';

/** A setting row that shows the chosen option and opens an `OptionSheet` to change it. */
export function OptionRow({ label, options, value, ...sheetProps }) {
  const { openSheet } = useOverlays();
  const openOptions = () =>
    openSheet(
      <OptionSheet
        title={label}
        options={options}
        value={value}
        {...sheetProps}
      />,
    );
  return (
    <LinkRow
      label={label}
      value={options.find(option => option.value === value)?.label}
      onPress={openOptions}
    />
  );
}
