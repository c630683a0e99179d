import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SkeletonList } from '../../components/SkeletonList';
import { useTheme } from '../../context/ThemeContext';
import {
  draftReplaced,
  selectHasDraftContent,
} from '../../store/orderDraftSlice';
import { formatCount } from '../../utils/text';
import { buildTemplateDraft } from './orderTemplate';
import { useDraftField } from './useDraftField';

/**
 * Fills the draft from `template`, and asks first if the draft has content.
 * It waits while `isFetching`, because a saved catalogue can be out of date.
 */
export function TemplateLoader({
  template,
  farms,
  analyses,
  isFetching,
  onFinish,
}) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const sampleCount = useDraftField('samples').length;
  const hasContent = useSelector(selectHasDraftContent);
  const [isConfirmed, setIsConfirmed] = useState(!hasContent);
  const draftDescription =
    sampleCount > 0
      ? `an unsent order with ${formatCount(sampleCount, 'sample')}`
      : 'an unsent order';

  useEffect(() => {
    if (isConfirmed && !isFetching) {
      dispatch(
        draftReplaced(buildTemplateDraft(template, { farms, analyses })),
      );
      onFinish();
    }
  }, [isConfirmed, isFetching, template, farms, analyses, dispatch, onFinish]);

  return (
    <View style={tw`flex-1 overflow-hidden p-4`}>
      <SkeletonList />
      <ConfirmSheet
        isDestructive
        isVisible={!isConfirmed}
        title="Replace your draft?"
        message={`You have ${draftDescription}. Ordering again replaces it.`}
        confirmLabel="Replace draft"
        cancelLabel="Continue my draft"
        onConfirm={() => setIsConfirmed(true)}
        onClose={onFinish}
      />
    </View>
  );
}
