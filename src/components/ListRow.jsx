import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row without horizontal padding, for a Card or a sheet. Other props go to the view.
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.subtitle] A string is shown as a muted caption.
 * @param {import('react').ElementType} [props.icon] Drawn in an IconTile of `iconTone`.
 * @param {import('react').ReactNode} [props.leading] Replaces the icon tile.
 * @param {import('react').ReactNode} [props.trailing] Must not be pressable when `onPress` is set.
 * @param {string} [props.tone] Colour of the title.
 * @param {() => void} [props.onPress]
 * @param {boolean} [props.hasChevron] Defaults to true when `onPress` is set.
 * @param {boolean} [props.isDisabled]
 */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  tone,
  onPress,
  hasChevron = Boolean(onPress),
  isDisabled = false,
  style,
  ...containerProps
}) {
  const { tw } = useTheme();
  const Container = onPress ? Touchable : View;
  const leadingContent =
    leading ?? (icon && <IconTile icon={icon} tone={iconTone} />);
  // The text is not dimmed: the subtitle says why the row is disabled.
  const disabledStyle = isDisabled && tw`opacity-50`;
  return (
    <Container
      {...(onPress && { onPress, disabled: isDisabled })}
      style={[tw`min-h-12 flex-row items-center gap-3 py-3`, style]}
      {...containerProps}
    >
      {Boolean(leadingContent) && (
        <View style={disabledStyle}>{leadingContent}</View>
      )}
      <View
        style={tw`flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5`}
      >
        <View style={tw`shrink grow basis-28`}>
          <AppText weight="semibold" tone={isDisabled ? 'muted' : tone}>
            {title}
          </AppText>
          {typeof subtitle === 'string'
            ? subtitle !== '' && (
                <AppText variant="caption" tone="muted">
                  {subtitle}
                </AppText>
              )
            : subtitle}
        </View>
        {Boolean(trailing) && (
          <View style={[tw`max-w-full`, disabledStyle]}>
            {typeof trailing === 'string' ? (
              <AppText tone="muted">{trailing}</AppText>
            ) : (
              trailing
            )}
          </View>
        )}
      </View>
      {hasChevron && (
        <Icon icon={ChevronRight} tone="muted" size={18} style={tw`-ml-1`} />
      )}
    </Container>
  );
}
