import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';

const APPEARANCES = {
  success: { icon: CircleCheck, tone: 'green' },
  info: { icon: Info, tone: 'muted' },
  error: { icon: CircleX, tone: 'red' },
};

/** @param {{entries: import('./receiveLog').LogEntry[]}} props */
export function ReceiveLogCard({ entries }) {
  const { tw } = useTheme();
  return (
    <Card role="list" aria-label="Recent codes" style={tw`py-0`}>
      {entries.map(({ code, label, kind }, index) => (
        <Fragment key={code}>
          {index > 0 && <Divider />}
          <View
            role="listitem"
            accessible
            style={tw`min-h-12 flex-row items-center gap-3 py-2`}
          >
            <Icon {...APPEARANCES[kind]} size={22} />
            <View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3`}>
              <AppText variant="caption" isMono style={tw`shrink`}>
                {code}
              </AppText>
              <AppText
                variant="caption"
                weight="semibold"
                tone={APPEARANCES[kind].tone}
              >
                {label}
              </AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
