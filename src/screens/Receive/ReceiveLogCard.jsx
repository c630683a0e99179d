import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';

const APPEARANCES = {
  pending: { icon: Clock, tone: 'muted' },
  success: { icon: CircleCheck, tone: 'green' },
  info: { icon: Info, tone: 'muted' },
  error: { icon: CircleX, tone: 'red' },
};

/** @param {{entries: import('./receiveLog').LogEntry[]}} props */
export function ReceiveLogCard({
  label: listLabel,
  entries,
  onRetry,
  onDismiss,
}) {
  const { tw } = useTheme();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card role="list" aria-label={listLabel} style={tw`py-0`}>
      {entries.map(({ code, label, kind, canRetry }, index) => (
        <Fragment key={code}>
          {index > 0 && <Divider />}
          <View role="listitem" style={tw`min-h-12 flex-row items-center`}>
            <Icon {...APPEARANCES[kind]} size={22} />
            <View
              accessible
              style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3 py-2 pl-2`}
            >
              <AppText
                variant="caption"
                isMono
                numberOfLines={2}
                style={tw`shrink`}
              >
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
            {canRetry && (
              <IconButton
                icon={RotateCw}
                label={`Retry ${code}`}
                tone="primary"
                size={48}
                iconSize={20}
                onPress={() => onRetry(code)}
              />
            )}
            {kind === 'error' && (
              <IconButton
                icon={X}
                label={`Dismiss ${code}`}
                tone="muted"
                size={48}
                iconSize={20}
                style={tw`-mr-4`}
                onPress={() => onDismiss(code)}
              />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
