import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './TextField';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon icon={Search} size={20} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
