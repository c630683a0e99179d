import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { SignOutOthersRow } from './SignOutOthersRow';

export function AccountSettings() {
  const { tw } = useTheme();
  const navigation = useNavigation();

  return (
    <Card style={tw`py-1`}>
      <ListRow
        icon={Pencil}
        title="Edit name"
        onPress={() => navigation.navigate('EditName')}
      />
      <Divider />
      <ListRow
        icon={KeyRound}
        title="Passkeys"
        subtitle="Sign in without a code"
        onPress={() => navigation.navigate('Passkeys')}
      />
      <Divider />
      <SignOutOthersRow />
      <Divider />
      <ListRow
        icon={Trash}
        iconTone="red"
        tone="red"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
