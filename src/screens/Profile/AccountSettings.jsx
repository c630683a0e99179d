import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';

export function SecurityLinks() {
  const { tw } = useTheme();
  const navigation = useNavigation();

  return (
    <Card style={tw`py-1`}>
      <ListRow
        icon={KeyRound}
        title="Passkeys"
        subtitle="Sign in without a code"
        onPress={() => navigation.navigate('Passkeys')}
      />
    </Card>
  );
}
