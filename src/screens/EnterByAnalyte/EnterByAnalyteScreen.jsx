import { CommonActions } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  ANALYTE_SHEET_CACHE,
  useGetAnalyteSheetQuery,
  useGetLabAnalytesQuery,
} from '../../api/bulkResultsApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useResultDrafts } from '../EnterResults/useResultDrafts';
import { AnalyteList } from './AnalyteList';
import { AnalyteSelector } from './AnalyteSelector';
import { AnalyteSheetActions } from './AnalyteSheetActions';

/** Route params: `{ orderId, analysisCode, analyteCode }`. Without the codes, the first analyte opens. */
export function EnterByAnalyteScreen({ route }) {
  const { orderId, analysisCode, analyteCode } = route.params;
  const analytesQuery = useGetLabAnalytesQuery(orderId);
  const analytes = analytesQuery.currentData?.analytes ?? [];
  const analyte =
    analytes.find(
      item =>
        item.analysisCode === analysisCode && item.analyteCode === analyteCode,
    ) ?? analytes[0];
  const sheetArgument = analyte && {
    orderId,
    analysisCode: analyte.analysisCode,
    analyteCode: analyte.analyteCode,
  };
  const sheetQuery = useGetAnalyteSheetQuery(sheetArgument ?? skipToken);
  const { draftStore, dispatchAfterSave, discardSheetProps } = useResultDrafts(
    orderId,
    ANALYTE_SHEET_CACHE,
  );

  return (
    <Screen>
      <ScreenHeader title="Enter as a list">
        {analyte && (
          <AnalyteSelector
            analytes={analytes}
            selectedAnalyte={analyte}
            rows={sheetQuery.currentData?.rows}
            onSelect={codes =>
              dispatchAfterSave(CommonActions.setParams(codes))
            }
          />
        )}
      </ScreenHeader>
      <QueryView query={analyte ? sheetQuery : analytesQuery}>
        {({ rows }) => (
          <>
            <AnalyteList
              key={`${analyte.analysisCode}/${analyte.analyteCode}`}
              rows={rows}
              draftStore={draftStore}
              refetch={sheetQuery.refetch}
            />
            <AnalyteSheetActions
              sheetArgument={sheetArgument}
              rows={rows}
              draftStore={draftStore}
              refetch={sheetQuery.refetch}
            />
          </>
        )}
      </QueryView>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
