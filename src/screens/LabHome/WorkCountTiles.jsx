import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { View } from 'react-native';
import { CountTile } from '../../components/CountTile';
import { useTheme } from '../../context/ThemeContext';
import { WORK_STAGES } from '../Worklist/workStages';

/** `onSelect` receives the tile's `WorkStage`, which is `overdueStage` for the Overdue tile. */
export function WorkCountTiles({ counts, overdueStage, onSelect }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {Object.entries(WORK_STAGES).map(
        ([stage, { label, countKey, icon, tone, isHiddenWhenEmpty }]) =>
          (!isHiddenWhenEmpty || counts[countKey] > 0) && (
            <CountTile
              key={stage}
              label={label}
              count={counts[countKey]}
              icon={icon}
              tone={tone}
              onPress={() => onSelect(stage)}
            />
          ),
      )}
      <CountTile
        label="Overdue"
        count={counts.overdue}
        icon={ClockAlert}
        tone="violet"
        onPress={() => onSelect(overdueStage)}
      />
    </View>
  );
}
