import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useTableSource } from '../../hooks/useTableSource';

// The tiles have equal widths, which the longest label must fit.
const MAX_LABEL_FONT_SCALE = 1.2;
// A narrower window has two rows of tiles, three and two.
const MIN_SINGLE_ROW_WIDTH = 360;

/** @param {{onOpen: (source: import('./AnimalSourceSheets').AnimalSource) => void}} props */
export function AnimalSources({ onOpen }) {
  const { tw } = useTheme();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const { pasteText, pickFile } = useTableSource(text =>
    onOpen({ type: 'import', text }),
  );
  const tiles = [
    { label: 'Scan', icon: ScanLine, onPress: () => onOpen({ type: 'scan' }) },
    { label: 'Paste', icon: ClipboardPaste, onPress: pasteText },
    {
      label: 'Range',
      icon: ListOrdered,
      onPress: () => onOpen({ type: 'range' }),
    },
    {
      label: 'Recent',
      icon: History,
      onPress: () => onOpen({ type: 'recent' }),
    },
    { label: 'File', icon: FileText, onPress: pickFile },
  ];

  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={tw.style(
            'min-h-14 grow items-center justify-center gap-0.5 rounded-xl bg-primary-tint py-1.5',
            isSingleRow ? 'basis-12' : 'basis-16',
          )}
        >
          <Icon icon={icon} tone="primary" size={20} />
          <AppText
            variant="caption"
            weight="semibold"
            tone="primary"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
