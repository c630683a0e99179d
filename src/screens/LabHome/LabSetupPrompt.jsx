import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function LabSetupPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={TestTubes}
      title="Start with your catalogue"
      message="Customers can order as soon as you add your first analysis."
      action={{
        label: 'Add analysis',
        icon: Plus,
        onPress: () => navigation.navigate('AnalysisEditor'),
      }}
    >
      <Button
        label="Add colleagues"
        variant="link"
        onPress={() => navigation.navigate('Staff')}
      />
    </EmptyState>
  );
}
