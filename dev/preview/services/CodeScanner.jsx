import { View } from 'react-native';

const FIELD_STYLE = {
  width: 140,
  minHeight: 44,
  boxSizing: 'border-box',
  margin: 'auto',
  border: 0,
  borderRadius: 12,
  background: '#0B122099',
  color: '#FFFFFF',
  font: '13px system-ui',
  textAlign: 'center',
};

function getBackdropStyle(isTorchOn) {
  const centerColor = isTorchOn ? '#94A3B8' : '#475569';
  return {
    display: 'flex',
    flex: 1,
    background: `radial-gradient(circle at 50% 60%, ${centerColor}, #0B1220 75%)`,
  };
}

/** Enter in the field reports its text as a code that the camera read. */
export function CodeScanner({ onRead, isTorchOn, style }) {
  function handleKeyDown({ key, currentTarget: field }) {
    if (key === 'Enter') {
      onRead(field.value);
      field.value = '';
    }
  }

  return (
    <View style={style}>
      <div style={getBackdropStyle(isTorchOn)}>
        <input
          aria-label="Simulate scan"
          placeholder="Simulate scan"
          style={FIELD_STYLE}
          onKeyDown={handleKeyDown}
        />
      </div>
    </View>
  );
}
