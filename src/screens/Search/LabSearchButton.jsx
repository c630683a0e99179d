import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { IconButton } from '../../components/IconButton';

export function LabSearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label="Search orders"
      variant="filled"
      size={48}
      onPress={() => navigation.navigate('LabSearch')}
    />
  );
}
