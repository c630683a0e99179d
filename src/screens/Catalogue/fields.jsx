// Controls bound by `name` to the surrounding FormProvider.
import Trash from 'lucide-react-native/icons/trash';
import { get, useController, useFormState } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { useTheme } from '../../context/ThemeContext';

// The decimal pad of iOS has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

export function CodeField({ name, label, isSaved }) {
  return (
    <FormField
      name={name}
      label={label}
      editable={!isSaved}
      hint={isSaved ? undefined : 'It cannot be changed after saving.'}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function SwitchField({ name, ...rowProps }) {
  const { field } = useController({ name });
  return (
    <SwitchRow
      value={field.value}
      onValueChange={field.onChange}
      {...rowProps}
    />
  );
}

/** @param {{name: string, label: string, options: {value: *, label: string}[]}} props */
export function ChoiceField({ name, label, options }) {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ name });
  return (
    <View role="group" aria-label={label} style={tw`gap-1.5`}>
      <FieldLabel>{label}</FieldLabel>
      <ChipRow isWrapping>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** The error of a field, or of a list as a whole. */
export function PathError({ name }) {
  const error = get(useFormState({ name }).errors, name);
  return <FieldError message={error?.message ?? error?.root?.message} />;
}

function BoundField({ name, label }) {
  const { tw } = useTheme();
  const { fieldState } = useController({ name });
  return (
    <FormField
      name={name}
      label={label}
      placeholder="No limit"
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      // A message needs the full width, so an invalid field takes its own row.
      style={tw.style('grow', fieldState.invalid ? 'basis-full' : 'basis-24')}
    />
  );
}

export function BoundFields({
  lowName,
  highName,
  lowLabel = 'Low',
  highLabel = 'High',
}) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <BoundField name={lowName} label={lowLabel} />
      <BoundField name={highName} label={highLabel} />
    </View>
  );
}

/** One removable entry of a field array. */
export function FieldGroup({ title, onRemove, children }) {
  const { tw } = useTheme();
  return (
    <View
      role="group"
      aria-label={title}
      style={tw`gap-3 rounded-xl border border-border px-3 pb-3`}
    >
      <View style={tw`-mb-3 -mr-3 flex-row items-center`}>
        <AppText weight="semibold" style={tw`flex-1`}>
          {title}
        </AppText>
        <IconButton
          icon={Trash}
          label={`Remove ${title}`}
          tone="muted"
          size={48}
          iconSize={18}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}
