import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';

export function BulkEntryButtons({ order }) {
  const { tw } = useTheme();
  const navigation = useNavigation();

  function renderButton(label, icon, routeName) {
    return (
      <Button
        label={label}
        icon={icon}
        variant="secondary"
        size="medium"
        style={tw`max-w-full grow px-3`}
        onPress={() => navigation.navigate(routeName, { orderId: order.id })}
      />
    );
  }

  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {order.sampleCount > 1 &&
        renderButton('Enter as a list', ListOrdered, 'EnterByAnalyte')}
      {renderButton('Import results', FileUp, 'ImportResults')}
    </View>
  );
}
