import { useState } from 'react';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/**
 * Asks for a reason, then runs a mutation on the sample. Other props go to Button.
 * @param {object} props
 * @param {object} props.sheet A `SampleSheet`.
 * @param {[Function, object]} props.mutation The result of an RTK Query mutation hook.
 * @param {object} props.reasonSheetProps
 */
export function SampleReasonButton({
  sheet,
  mutation,
  reasonSheetProps,
  ...buttonProps
}) {
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);
  const [runMutation, { isLoading }] = useMutationRunner(mutation, {
    onSuccess: () => setIsVisible(false),
  });

  return (
    <>
      <Button
        isDisabled={isOffline}
        onPress={() => setIsVisible(true)}
        {...buttonProps}
      />
      <ReasonSheet
        isVisible={isVisible}
        isLoading={isLoading}
        onSubmit={reason =>
          runMutation({
            orderId: sheet.orderId,
            sampleId: sheet.sample.id,
            reason,
          })
        }
        onClose={() => setIsVisible(false)}
        {...reasonSheetProps}
      />
    </>
  );
}
