import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useListAnalysesQuery } from '../../api/catalogueApi';
import { combineQueries } from '../../api/combineQueries';
import { useListFarmsQuery } from '../../api/farmsApi';
import { useGetDispatchOptionsQuery } from '../../api/orderSubmissionApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SlideIn } from '../../components/SlideIn';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import {
  draftCleared,
  draftOpened,
  STEP,
  stepOpened,
} from '../../store/orderDraftSlice';
import { DispatchStep } from './DispatchStep';
import { ExitSheet } from './ExitSheet';
import { FarmStep } from './FarmStep';
import { ReviewStep } from './ReviewStep';
import { SamplesStep } from './SamplesStep';
import { SaveStatus } from './SaveStatus';
import { StepBar } from './StepBar';
import { TemplateLoader } from './TemplateLoader';
import { useDraftField } from './useDraftField';
import { useOrderSubmission } from './useOrderSubmission';
import { useWizardExit } from './useWizardExit';

export function NewOrderScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const dispatch = useDispatch();
  const step = useDraftField('step');
  const isDraftOpen = useDraftField('ownerId') === user.id;
  const query = combineQueries(
    useListFarmsQuery(),
    useListAnalysesQuery(),
    useGetDispatchOptionsQuery(),
  );
  const submission = useOrderSubmission({
    onSuccess(order) {
      dispatch(draftCleared());
      navigation.replace('OrderSent', { order });
    },
  });
  const { closeWizard, exitSheetProps } = useWizardExit(
    submission.isSubmitting,
  );
  const template = route.params?.template;
  const clearTemplate = useCallback(
    () => navigation.setParams({ template: undefined }),
    [navigation],
  );

  useEffect(() => {
    dispatch(draftOpened({ ownerId: user.id }));
  }, [dispatch, user.id]);

  function renderStep([
    { items: farms },
    { items: analyses },
    dispatchOptions,
  ]) {
    if (template) {
      return (
        <TemplateLoader
          template={template}
          farms={farms}
          analyses={analyses}
          isFetching={query.isFetching}
          onFinish={clearTemplate}
        />
      );
    }
    switch (step) {
      case STEP.farm:
        return <FarmStep farms={farms} />;
      case STEP.samples:
        return <SamplesStep farms={farms} analyses={analyses} />;
      case STEP.dispatch:
        return <DispatchStep dispatchOptions={dispatchOptions} />;
      default:
        return (
          <ReviewStep
            farms={farms}
            analyses={analyses}
            dispatchOptions={dispatchOptions}
            submission={submission}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="New order"
        leading="close"
        onBack={closeWizard}
        right={<SaveStatus />}
      >
        <StepBar
          currentStep={step}
          isDisabled={submission.isSubmitting}
          onSelect={selectedStep => dispatch(stepOpened(selectedStep))}
        />
      </ScreenHeader>
      {isDraftOpen && (
        <SlideIn key={step} style={tw`flex-1`}>
          <QueryView query={query}>{renderStep}</QueryView>
        </SlideIn>
      )}
      <ExitSheet {...exitSheetProps} />
      <ConfirmSheet {...submission.conflictSheetProps} />
    </Screen>
  );
}
