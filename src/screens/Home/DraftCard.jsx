import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import {
  selectDraft,
  selectHasDraftContent,
} from '../../store/orderDraftSlice';
import { formatCount, joinDetails } from '../../utils/text';

/** Reopens the order wizard, also offline. Renders nothing without a draft. */
export function DraftCard({ farms }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const hasDraft = useSelector(selectHasDraftContent);
  const farmId = useSelector(state => selectDraft(state).farmId);
  const sampleCount = useSelector(state => selectDraft(state).samples.length);

  if (!hasDraft) {
    return null;
  }
  return (
    <Card style={tw`py-0.5`}>
      <ListRow
        icon={FilePen}
        iconTone="amber"
        title="Continue your order"
        subtitle={joinDetails(
          farms.find(farm => farm.id === farmId)?.name,
          formatCount(sampleCount, 'sample'),
          'Not sent',
        )}
        onPress={() => navigation.navigate('NewOrder')}
      />
    </Card>
  );
}
