import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;

/**
 * Other props go to Pressable.
 * @param {object} props
 * @param {import('react').ElementType} props.icon
 * @param {string} props.label The accessible name.
 * @param {'plain'|'filled'} [props.variant] 'filled' draws a grey circle.
 * @param {number} [props.size] Side of the touch target.
 * @param {number} [props.count] Shown in a red badge when above 0.
 * @param {string} [props.tone] A key of `colors`.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 44,
  iconSize = 22,
  count = 0,
  tone = 'ink',
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        tw.style(
          'items-center justify-center rounded-full',
          variant === 'filled' && 'bg-background',
          isDisabled && 'opacity-40',
        ),
        { width: size, height: size },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={icon} tone={tone} size={iconSize} />
      )}
      {count > 0 && (
        <View
          style={tw`absolute -right-0.5 -top-0.5 min-h-5 min-w-5 items-center justify-center rounded-full bg-alert px-1`}
        >
          <AppText variant="badge" tone="white" maxFontSizeMultiplier={1.2}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
