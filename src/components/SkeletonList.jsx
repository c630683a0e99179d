import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** @param {{count?: number}} props `count` placeholder cards, without an outer gutter. */
export function SkeletonList({ count = 5, style }) {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[tw`gap-3 overflow-hidden`, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={tw`flex-row gap-3`}>
          <Skeleton style={tw`h-11 w-11 rounded-xl`} />
          <View style={tw`flex-1 gap-2.5`}>
            <Skeleton style={tw`w-3/4`} />
            <Skeleton style={tw`h-3 w-1/2`} />
            <Skeleton style={tw`h-3 w-2/5`} />
          </View>
          <Skeleton style={tw`h-6 w-18 rounded-full`} />
        </Card>
      ))}
    </View>
  );
}
