import CircleCheck from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { CountTile } from '../../components/CountTile';
import { useTheme } from '../../context/ThemeContext';

const TILES = [
  {
    status: 'pending',
    countKey: 'pending',
    label: 'Pending',
    icon: Package,
    tone: 'amber',
  },
  {
    status: 'in_progress',
    countKey: 'inProgress',
    label: 'In progress',
    icon: FlaskConical,
    tone: 'blue',
  },
  {
    status: 'delivered',
    countKey: 'delivered',
    label: 'Delivered',
    icon: CircleCheck,
    tone: 'green',
  },
  {
    status: 'awaiting_approval',
    countKey: 'awaitingApproval',
    label: 'Awaiting approval',
    icon: UserCheck,
    tone: 'violet',
  },
];

/** @param {{counts: object, onSelect: (status: string) => void}} props */
export function OrderCountTiles({ counts, onSelect }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {TILES.map(({ status, countKey, ...tileProps }) => (
        <CountTile
          key={status}
          count={counts[countKey]}
          onPress={() => onSelect(status)}
          {...tileProps}
        />
      ))}
    </View>
  );
}
