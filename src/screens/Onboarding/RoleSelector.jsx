import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tractor from 'lucide-react-native/icons/tractor';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { useTheme } from '../../context/ThemeContext';
import { formatRole } from '../../utils/labels';

const LABEL = 'Your role';
const ROLE_OPTIONS = [
  {
    role: 'client',
    icon: Tractor,
    description: 'I order analyses for my own farm, clinic or pets.',
  },
  {
    role: 'vet',
    icon: Stethoscope,
    description: 'I order for my clients, and they approve.',
  },
];

export function RoleSelector({ control, name }) {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={tw`gap-1.5`}>
      <FieldLabel>{LABEL}</FieldLabel>
      <View role="radiogroup" aria-label={LABEL} style={tw`gap-2`}>
        {ROLE_OPTIONS.map(({ role, icon, description }) => {
          const isChecked = field.value === role;
          return (
            <ListRow
              key={role}
              role="radio"
              aria-checked={isChecked}
              title={formatRole(role)}
              subtitle={description}
              icon={icon}
              trailing={<SelectionMark isRound isChecked={isChecked} />}
              hasChevron={false}
              onPress={() => field.onChange(role)}
              style={tw.style(
                'rounded-xl',
                isChecked
                  ? 'border-2 border-primary px-2.75 py-2.75'
                  : 'border border-outline px-3',
              )}
            />
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
