import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/**
 * A filled search box for headers and sheets. Other props go to TextInput.
 * @param {{value: string, onChangeText: (text: string) => void, placeholder?: string, label?: string}} props
 */
export function SearchField({
  value,
  onChangeText,
  placeholder = 'Search',
  label = placeholder,
  style,
  ...inputProps
}) {
  const { tw } = useTheme();
  return (
    <View
      style={[tw`flex-row items-center rounded-xl bg-background pl-3`, style]}
    >
      <Icon icon={Search} tone="muted" size={19} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-h-12 min-w-0 flex-1 p-2`}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="muted"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
