import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useDispatch, useSelector } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAuth } from '../../context/AuthContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  groupSelected,
  selectDraft,
  STEP,
  stepOpened,
} from '../../store/orderDraftSlice';
import { formatWeekdayDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { GroupSummary } from './GroupSummary';
import { OrderTotals } from './OrderTotals';
import { ReviewCard } from './ReviewCard';
import { buildSampleRows } from './sampleRows';

export function ReviewStep({ farms, analyses, dispatchOptions, submission }) {
  const dispatch = useDispatch();
  const needsApproval = useAuth().user.role === 'vet';
  const isOffline = useIsOffline();
  const { farmId, groups, samples, dispatchDate, notes } =
    useSelector(selectDraft);
  const { submitOrder, isSubmitting, unreachableReason } = submission;
  const submitLabel = needsApproval ? 'Send for approval' : 'Send order';
  const farm = farms.find(({ id }) => id === farmId);

  function getEditProps(step, groupId) {
    return {
      isEditDisabled: isSubmitting,
      onEdit() {
        if (groupId) {
          dispatch(groupSelected(groupId));
        }
        dispatch(stepOpened(step));
      },
    };
  }

  function renderNote() {
    if (isOffline) {
      return 'Sending needs a connection.';
    }
    return unreachableReason ? (
      <FieldError message={unreachableReason} />
    ) : (
      <OrderTotals analyses={analyses} />
    );
  }

  return (
    <>
      <ScrollScreen>
        {needsApproval && (
          <Notice
            tone="violet"
            icon={UserCheck}
            title="Goes to your client for approval"
            message="The lab can receive the samples once your client approves the order."
          />
        )}
        <ReviewCard title="Farm or site" {...getEditProps(STEP.farm)}>
          <AppText weight="semibold">
            {farm?.name ?? 'No longer available'}
          </AppText>
          {farm && (
            <AppText variant="caption" tone="muted">
              {joinDetails(farm.businessName, farm.regCode)}
            </AppText>
          )}
        </ReviewCard>
        {groups.map((group, index) => (
          <ReviewCard
            key={group.id}
            title={groups.length > 1 ? `Group ${index + 1}` : 'Samples'}
            {...getEditProps(STEP.samples, group.id)}
          >
            <GroupSummary
              group={group}
              rows={buildSampleRows(samples, group.id)}
              analyses={analyses}
            />
          </ReviewCard>
        ))}
        <ReviewCard title="Dispatch" {...getEditProps(STEP.dispatch)}>
          <AppText weight="semibold">{formatWeekdayDate(dispatchDate)}</AppText>
          <AppText tone="muted">{notes.trim() || 'No notes'}</AppText>
        </ReviewCard>
        <Notice
          icon={MapPin}
          title={`Send the samples to ${dispatchOptions.labName}`}
          message={dispatchOptions.labAddress}
        />
      </ScrollScreen>
      <ActionBar note={renderNote()}>
        <Button
          label={unreachableReason ? 'Retry' : submitLabel}
          isDisabled={isOffline}
          isLoading={isSubmitting}
          onPress={submitOrder}
        />
      </ActionBar>
    </>
  );
}
