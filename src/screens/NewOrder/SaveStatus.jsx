import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { selectHasDraftContent } from '../../store/orderDraftSlice';
import { selectHasWriteFailed } from '../../store/storageStatusSlice';

// The label shares the header's row with the title.
const MAX_FONT_SCALE = 1.2;

export function SaveStatus() {
  const { tw } = useTheme();
  const hasContent = useSelector(selectHasDraftContent);
  const hasFailed = useSelector(selectHasWriteFailed);
  const tone = hasFailed ? 'red' : 'muted';

  if (!hasContent) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-1 pr-3`}>
      <Icon icon={hasFailed ? CircleAlert : Check} tone={tone} size={14} />
      <AppText
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {hasFailed ? 'Not saved' : 'Saved'}
      </AppText>
    </View>
  );
}
