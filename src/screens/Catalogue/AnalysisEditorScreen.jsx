import { skipToken } from '@reduxjs/toolkit/query';
import { useGetLabAnalysisQuery } from '../../api/catalogueApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AnalysisForm } from './AnalysisForm';

/** Route params: `{ code }` to edit that analysis, or none to add one. */
export function AnalysisEditorScreen({ route }) {
  const code = route.params?.code;
  const query = useGetLabAnalysisQuery(code ?? skipToken);
  return (
    <Screen>
      <ScreenHeader title={code ? 'Edit analysis' : 'Add analysis'} />
      {code ? (
        <QueryView query={query}>
          {analysis => <AnalysisForm initialAnalysis={analysis} />}
        </QueryView>
      ) : (
        <AnalysisForm />
      )}
    </Screen>
  );
}
