import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/text';
import { ChangeRow } from './ChangeRow';

const MAX_VISIBLE_CHANGE_COUNT = 2;
const MAX_VALUE_LINE_COUNT = 3;

/** The reason and first changes of a published or draft `ReportDetail`. Renders nothing for revision 1. */
export function AmendmentNotice({ report }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { id: reportId, revisionNumber, amendmentReason, changes } = report;
  if (amendmentReason === null) {
    return null;
  }

  function openChanges() {
    navigation.push(
      'ReportChanges',
      report.status === 'draft'
        ? { draftOrderId: report.orderId }
        : { reportId, revisionNumber },
    );
  }

  function openPreviousRevision() {
    navigation.push('ReportRevision', {
      reportId,
      revisionNumber: revisionNumber - 1,
    });
  }

  return (
    <View style={tw`gap-3`}>
      <Notice
        tone="amber"
        icon={Pencil}
        title="Reason for the amendment"
        message={amendmentReason}
      />
      <Card style={tw`gap-3 pb-1`}>
        <AppText role="heading" variant="overline" tone="muted">
          What changed
        </AppText>
        {changes.length === 0 && <AppText tone="muted">Nothing yet.</AppText>}
        {changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map((change, index) => (
          <ChangeRow
            key={index}
            change={change}
            numberOfLines={MAX_VALUE_LINE_COUNT}
          />
        ))}
        <View>
          <Divider />
          <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
            {changes.length > 0 && (
              <Button
                label={`See ${formatCount(changes.length, 'change')}`}
                variant="link"
                onPress={openChanges}
              />
            )}
            <Button
              label={`Open revision ${revisionNumber - 1}`}
              variant="link"
              onPress={openPreviousRevision}
            />
          </View>
        </View>
      </Card>
    </View>
  );
}
