import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useTheme } from '../../context/ThemeContext';
import { AttachmentRow } from './AttachmentRow';

/** Lists a `ReportDetail`'s attachments above `children`. `renderAction(attachment)` replaces a row's chevron. */
export function AttachmentsCard({ report, renderAction, children }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`pb-1`}>
      <AppText role="heading" variant="overline">
        Attachments
      </AppText>
      {report.attachments.map((attachment, index) => {
        const action = renderAction?.(attachment);
        return (
          <View key={attachment.id}>
            {index > 0 && <Divider />}
            <View style={tw`flex-row items-center`}>
              <AttachmentRow
                report={report}
                attachment={attachment}
                hasChevron={!action}
                style={tw`flex-1`}
              />
              {action}
            </View>
          </View>
        );
      })}
      {children}
    </Card>
  );
}
