import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 3000;
const VIBRATION_MS = 60;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });

const PROMPTS = {
  undetermined: {
    message: 'Allow the camera to scan labels and tags.',
    actionLabel: 'Allow camera',
  },
  denied: {
    message: 'Camera access was declined. Allow it to scan, or type instead.',
    actionLabel: 'Allow camera',
  },
  blocked: {
    message: 'Camera access is off. Turn it on in Settings, or type instead.',
    actionLabel: 'Open Settings',
  },
  unavailable: { message: 'The camera is not available. Type instead.' },
};

/**
 * A continuous scanner. It must be rendered inside a navigator's screen.
 * @param {object} props
 * @param {(code: string) => void} props.onScan Receives the trimmed code. The same code is
 *   reported again only after it has been out of view for REPEAT_INTERVAL_MS.
 * @param {string} props.hint Shown below the viewfinder.
 * @param {string} [props.title] A heading beside the torch button.
 * @param {boolean} [props.isCollapsed] Stops the camera and shows only `title`.
 * @param {object} [props.style] Sets the size and padding; the viewfinder takes the free height.
 */
export function ScannerView({
  onScan,
  hint,
  title,
  isCollapsed = false,
  style,
}) {
  const { tw } = useTheme();
  const { CodeScanner } = useServices();
  const camera = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const readTimesRef = useRef(new Map());
  const isScanning = camera.status === 'granted' && !isCollapsed;
  const isRunning = isScanning && camera.isActive;
  const prompt = isCollapsed ? undefined : PROMPTS[camera.status];

  // The system turns the torch off when the camera stops.
  if (isTorchOn && !isRunning) {
    setIsTorchOn(false);
  }

  function handleRead(text) {
    const code = text?.trim();
    const now = Date.now();
    const lastReadTime = readTimesRef.current.get(code) ?? -Infinity;
    readTimesRef.current.set(code, now);
    if (code && now - lastReadTime >= REPEAT_INTERVAL_MS) {
      Vibration.vibrate(VIBRATION_MS);
      onScan(code);
    }
  }

  return (
    <View
      style={[
        tw.style('overflow-hidden bg-night p-4', !isCollapsed && 'min-h-64'),
        style,
      ]}
    >
      {isRunning && (
        <CodeScanner
          isTorchOn={isTorchOn}
          onRead={handleRead}
          onError={camera.reportFailure}
          style={tw`absolute inset-0`}
        />
      )}
      <View style={tw`min-h-12 flex-row items-center justify-end gap-3`}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="display"
            tone="white"
            maxFontSizeMultiplier={1.3}
            style={tw`flex-1`}
          >
            {title}
          </AppText>
        )}
        {isScanning && (
          <IconButton
            icon={Flashlight}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            size={48}
            tone={isTorchOn ? 'night' : 'white'}
            style={tw.style(isTorchOn ? 'bg-white' : 'bg-white/20')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {isScanning && (
        <View
          style={[
            tw`grow items-center justify-center gap-2 pt-2`,
            styles.overlay,
          ]}
        >
          <View
            style={tw`max-h-56 min-h-16 w-3/5 grow rounded-3xl border-[3px] border-mint`}
          />
          <View style={tw`rounded-full bg-night/70 px-3 py-1`}>
            <AppText
              tone="white"
              maxFontSizeMultiplier={1.3}
              style={tw`text-center`}
            >
              {hint}
            </AppText>
          </View>
        </View>
      )}
      {prompt && (
        <View style={tw`grow items-center justify-center gap-3`}>
          <AppText
            tone="white"
            maxFontSizeMultiplier={1.3}
            style={tw`text-center`}
          >
            {prompt.message}
          </AppText>
          {prompt.actionLabel && (
            <Button
              label={prompt.actionLabel}
              size="medium"
              onPress={
                camera.status === 'blocked'
                  ? camera.openSettings
                  : camera.requestAccess
              }
            />
          )}
        </View>
      )}
    </View>
  );
}
