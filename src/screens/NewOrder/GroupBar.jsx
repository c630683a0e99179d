import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { activeGroupRemoved } from '../../store/orderDraftSlice';
import { formatCount } from '../../utils/text';
import { useDraftField } from './useDraftField';

/** Switches between the groups and removes the active one. Hidden while there is only one. */
export function GroupBar({ onSelect }) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const groups = useDraftField('groups');
  const samples = useDraftField('samples');
  const activeGroupId = useDraftField('activeGroupId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (groups.length === 1) {
    return null;
  }

  const countSamples = groupId =>
    samples.filter(sample => sample.groupId === groupId).length;
  const activeSampleCount = countSamples(activeGroupId);

  function removeGroup() {
    setIsSheetVisible(false);
    dispatch(activeGroupRemoved());
  }

  return (
    <View style={tw`-my-1.5 flex-row items-center gap-2`}>
      <ChipRow isWrapping style={tw`my-0 flex-1`}>
        {groups.map((group, index) => (
          <Chip
            key={group.id}
            label={`Group ${index + 1} (${countSamples(group.id)})`}
            isSelected={group.id === activeGroupId}
            onPress={() => onSelect(group.id)}
            style={tw`py-1.5`}
          />
        ))}
      </ChipRow>
      <IconButton
        icon={Trash}
        label="Remove this group"
        tone="muted"
        size={48}
        onPress={
          activeSampleCount > 0 ? () => setIsSheetVisible(true) : removeGroup
        }
      />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        title="Remove this group?"
        message={`Its ${formatCount(activeSampleCount, 'sample')} will be removed, and later tubes will be renumbered.`}
        confirmLabel="Remove group"
        onConfirm={removeGroup}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
