import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';

/**
 * Other props, `ref` included, go to TextInput. `multiline` with `maxLength` shows a counter.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] Keeps `label` as the accessible name only.
 * @param {string} [props.error] Replaces `hint`.
 * @param {string} [props.hint]
 * @param {import('react').ElementType} [props.icon]
 * @param {import('react').ReactNode} [props.trailing]
 * @param {object} [props.style] Applied to the outer view.
 * @param {object} [props.inputStyle]
 */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value, editable } = inputProps;
  const hasCounter = Boolean(multiline && maxLength);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  // The padding shrinks as the border widens, so the text does not move on focus.
  const borderClasses =
    error || isFocused
      ? `border-2 px-3.25 border-${error ? 'red' : 'primary'}`
      : 'border border-outline px-3.5 py-px';

  return (
    <View style={[tw`gap-1.5`, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={tw.style(
          'flex-row items-center gap-2 rounded-xl',
          editable === false ? 'bg-background' : 'bg-card',
          borderClasses,
        )}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <AppTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            tw.style(
              'min-w-0 flex-1 px-0',
              multiline ? 'max-h-60 min-h-25 py-3' : 'min-h-12 py-2',
            ),
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint || hasCounter) && (
        <View style={tw`flex-row gap-3`}>
          <View style={tw`flex-1`}>
            <FieldError message={error} />
            {Boolean(hint) && !error && (
              <AppText variant="caption" tone="muted">
                {hint}
              </AppText>
            )}
          </View>
          {hasCounter && (
            <AppText
              variant="caption"
              tone="muted"
            >{`${value?.length ?? 0}/${maxLength}`}</AppText>
          )}
        </View>
      )}
    </View>
  );
}
