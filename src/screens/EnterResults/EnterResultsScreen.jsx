import { CommonActions, StackActions } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { combineQueries } from '../../api/combineQueries';
import { useGetLabOrderQuery } from '../../api/labOrdersApi';
import {
  SAMPLE_SHEET_CACHE,
  useGetSampleSheetQuery,
} from '../../api/resultsApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findNextOpenSample } from '../LabOrder/labSamples';
import { buildReceiveAction } from '../Receive/receiveAction';
import { SampleSheetView } from './SampleSheetView';
import { SampleSwitcher } from './SampleSwitcher';
import { useFinaliseSample } from './useFinaliseSample';
import { useResultDrafts } from './useResultDrafts';
import { useSheetStatusSync } from './useSheetStatusSync';

/** Route params: `{ orderId, sampleId }`. */
export function EnterResultsScreen({ navigation, route }) {
  const { orderId, sampleId } = route.params;
  const orderQuery = useGetLabOrderQuery(orderId);
  const sheetQuery = useGetSampleSheetQuery(sampleId);
  const query = combineQueries(sheetQuery, orderQuery);
  const samples = orderQuery.currentData?.samples ?? [];
  const currentIndex = samples.findIndex(sample => sample.id === sampleId);
  const canImport = orderQuery.currentData?.editRefusal === null;

  const { drafts, draftStore, dispatchAfterSave, discardSheetProps } =
    useResultDrafts(orderId, SAMPLE_SHEET_CACHE);
  const { finaliseSample, isFinalising } = useFinaliseSample({
    orderId,
    sampleId,
    draftStore,
    onFinalised() {
      const nextSample = findNextOpenSample(samples, currentIndex);
      if (nextSample) {
        openSample(nextSample.id);
      } else {
        navigation.goBack();
      }
    },
  });
  useSheetStatusSync({
    sheetQuery,
    liveStatus: samples[currentIndex]?.status,
    hasDrafts: drafts.size > 0,
  });

  function openSample(id) {
    dispatchAfterSave(CommonActions.setParams({ sampleId: id }));
  }

  return (
    <Screen>
      <ScreenHeader
        title="Enter results"
        right={
          canImport && (
            <IconButton
              icon={FileUp}
              label="Import results"
              size={48}
              isDisabled={isFinalising}
              onPress={() =>
                dispatchAfterSave(
                  StackActions.replace('ImportResults', { orderId }),
                )
              }
            />
          )
        }
      >
        {currentIndex >= 0 && (
          <SampleSwitcher
            samples={samples}
            currentIndex={currentIndex}
            isDisabled={isFinalising}
            onSelect={openSample}
          />
        )}
      </ScreenHeader>
      <QueryView query={query}>
        {([sheet, order]) => (
          <SampleSheetView
            key={sampleId}
            sheet={sheet}
            canReceive={
              sheet.sample.status === 'expected' && !order.receiveRefusal
            }
            drafts={drafts}
            draftStore={draftStore}
            isFinalising={isFinalising}
            onFinalise={finaliseSample}
            onReceive={() => navigation.dispatch(buildReceiveAction(order))}
          />
        )}
      </QueryView>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
