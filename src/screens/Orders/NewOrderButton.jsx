import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Opens the order wizard, and is disabled offline. Props go to Button. */
export function NewOrderButton(buttonProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Button
      label="New order"
      icon={Plus}
      isDisabled={isOffline}
      accessibilityHint={isOffline ? 'Needs a connection' : undefined}
      onPress={() => navigation.navigate('NewOrder')}
      {...buttonProps}
    />
  );
}
