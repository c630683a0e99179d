import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', tone: 'onPrimary' },
  secondary: { classes: 'border border-outline bg-card', tone: 'ink' },
  danger: { classes: 'bg-red', tone: 'onRed' },
  link: { classes: 'min-h-11 min-w-11 px-0', tone: 'primary' },
};

const SIZE_CLASSES = {
  large: 'min-h-13',
  medium: 'min-h-12',
  small: 'min-h-11',
};

/**
 * Other props go to Pressable.
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ElementType} [props.icon]
 * @param {'primary'|'secondary'|'danger'|'link'} [props.variant]
 * @param {'large'|'medium'|'small'} [props.size] 52, 48 or 44 high.
 * @param {string} [props.tone] Overrides the label colour, such as 'red' on a link.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  tone,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { tw, colors } = useTheme();
  const isLink = variant === 'link';
  const labelTone = isDisabled ? 'muted' : (tone ?? VARIANTS[variant].tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
          SIZE_CLASSES[size],
          VARIANTS[variant].classes,
          isDisabled && !isLink && 'border-border bg-border',
        ),
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelTone]} />}
      {!isLoading && icon && (
        <Icon icon={icon} tone={labelTone} size={isLink ? 18 : 20} />
      )}
      <AppText
        variant={size === 'large' && !isLink ? 'heading' : 'body'}
        weight="semibold"
        tone={labelTone}
        style={tw`shrink text-center`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
