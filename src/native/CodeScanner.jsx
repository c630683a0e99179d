import { Camera, CameraType } from 'react-native-camera-kit';

// The throttle applies across different codes, and defaults to 2000 ms.
const SCAN_THROTTLE_MS = 200;

/** @param {import('../context/ServicesContext').CodeScannerProps} props */
export function CodeScanner({ onRead, onError, isTorchOn, style }) {
  return (
    <Camera
      cameraType={CameraType.Back}
      scanBarcode
      scanThrottleDelay={SCAN_THROTTLE_MS}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      onReadCode={event => onRead(event.nativeEvent.codeStringValue)}
      onError={() => onError()}
      style={style}
    />
  );
}
