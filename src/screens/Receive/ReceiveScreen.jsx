import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { useLookUpCodeMutation } from '../../api/labOrdersApi';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { CodeField } from './CodeField';
import { CodeMatchView } from './CodeMatchView';
import { addLogEntry, buildMatchEntry } from './receiveLog';
import { ReceiveLogCard } from './ReceiveLogCard';

/** Route params: `{ code }`, optional, which is looked up on arrival. */
export function ReceiveScreen({ navigation, route }) {
  const scrollRef = useRef(null);
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState(null);
  const [logEntries, logEntry] = useReducer(addLogEntry, []);

  const [lookUpCode, lookup] = useMutationRunner(useLookUpCodeMutation(), {
    onSuccess(match, code) {
      setText(currentText => (currentText.trim() === code ? '' : currentText));
      logEntry(buildMatchEntry(match));
    },
    onError(error, code) {
      if (error.status !== 404) {
        return false;
      }
      setFieldError(error.reason);
      logEntry({
        code: code.toUpperCase(),
        label: error.reason,
        kind: 'error',
      });
      return true;
    },
  });

  function submitCode(code) {
    setFieldError(code ? null : 'Type the code from a tube or box label.');
    if (code) {
      lookUpCode(code);
    }
  }

  function handleChangeText(newText) {
    setText(newText);
    setFieldError(null);
  }

  const routeCode = route.params?.code;
  const submitRouteCode = useEffectEvent(() => submitCode(routeCode));
  useEffect(() => {
    if (routeCode) {
      submitRouteCode();
      navigation.setParams({ code: undefined });
    }
  }, [navigation, routeCode]);

  return (
    <Screen>
      <TabHeader title="Receive">
        <CodeField
          value={text}
          error={fieldError}
          isLoading={lookup.isLoading}
          onChangeText={handleChangeText}
          onSubmit={() => submitCode(text.trim())}
        />
      </TabHeader>
      <ConnectionBanner />
      <ScrollScreen ref={scrollRef}>
        {lookup.isSuccess && (
          <CodeMatchView
            key={lookup.requestId}
            match={lookup.data}
            onLog={logEntry}
            onSampleSelect={() => scrollRef.current.scrollTo({ y: 0 })}
          />
        )}
        {logEntries.length > 0 ? (
          <ReceiveLogCard entries={logEntries} />
        ) : (
          <EmptyState
            icon={ScanLine}
            title="Ready for the next box"
            message="Type the code on a tube to receive that sample, or the order code to see all of its samples."
          />
        )}
      </ScrollScreen>
    </Screen>
  );
}
