import { useRequestCodeMutation } from '../../api/authApi';
import { Button } from '../../components/Button';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }) {
  const { showToast } = useToast();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [requestCode, { isLoading }] = useMutationRunner(
    useRequestCodeMutation(),
    {
      onSuccess() {
        restartCountdown();
        showToast({ tone: 'success', message: 'A new code is on its way.' });
        onResent();
      },
    },
  );
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      variant="link"
      label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={() => requestCode({ email })}
    />
  );
}
