import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { ScannerView } from '../../components/ScannerView';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CodeField } from './CodeField';
import { CodeMatchView } from './CodeMatchView';
import { buildMatchEntry, isUnresolved } from './receiveLog';
import { ReceiveLogCard } from './ReceiveLogCard';
import { useScanQueue } from './useScanQueue';

const SCANNER_HEIGHT_RATIO = 0.34;

/** Route params: `{ code }`, optional, an order code that is looked up on arrival. */
export function ReceiveScreen({ navigation, route }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const scrollRef = useRef(null);
  const [selection, setSelection] = useState(null);
  const { entries, enqueueCode, addEntry, removeEntry } = useScanQueue(
    (match, receivedSampleIds) => setSelection({ ...match, receivedSampleIds }),
  );
  useAnnouncement(entries[0] && `${entries[0].label}, ${entries[0].code}`);

  function handleMatch(match) {
    setSelection({ ...match, receivedSampleIds: [] });
    addEntry(buildMatchEntry(match));
  }

  function handleSelectionChange(orderId, changes) {
    setSelection(current =>
      current.order.id === orderId ? { ...current, ...changes } : current,
    );
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const routeCode = route.params?.code;
  const submitRouteCode = useEffectEvent(() => enqueueCode(routeCode));
  useEffect(() => {
    if (routeCode) {
      submitRouteCode();
      navigation.setParams({ code: undefined });
    }
  }, [navigation, routeCode]);

  return (
    <Screen style={[tw`bg-night`, { paddingTop: insets.top }]}>
      <ScrollScreen ref={scrollRef} contentContainerStyle={tw`gap-0 p-0`}>
        <ScannerView
          title="Receive"
          hint="Point at a tube or box label"
          isCollapsed={isKeyboardVisible}
          onScan={enqueueCode}
          style={[
            tw`pb-9 pt-1`,
            !isKeyboardVisible && { minHeight: height * SCANNER_HEIGHT_RATIO },
          ]}
        />
        <View
          style={tw`-mx-px -mt-6 grow gap-3 rounded-t-3xl border border-b-0 border-border bg-background px-4 pt-4`}
        >
          <CodeField onScan={enqueueCode} onMatch={handleMatch} />
          <View style={tw`-mx-4 -my-1.5`}>
            <ConnectionBanner />
          </View>
          <ReceiveLogCard
            label="Unconfirmed codes"
            entries={entries.filter(isUnresolved)}
            onRetry={enqueueCode}
            onDismiss={removeEntry}
          />
          {selection && (
            <CodeMatchView
              key={selection.order.id}
              selection={selection}
              onChange={changes =>
                handleSelectionChange(selection.order.id, changes)
              }
              onLog={addEntry}
            />
          )}
          <ReceiveLogCard
            label="Recent codes"
            entries={entries.filter(entry => !isUnresolved(entry))}
          />
          {!selection && entries.length === 0 && (
            <EmptyState
              icon={ScanLine}
              title="Ready for the next box"
              message="Scan a tube to receive it, or the order code to see all of its samples."
            />
          )}
        </View>
      </ScrollScreen>
    </Screen>
  );
}
