import { View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { useTheme } from '../../context/ThemeContext';

const TILE_COUNT = 4;

export function HomeSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} style={tw`h-24.5 grow basis-2/5 rounded-2xl`} />
        ))}
      </View>
      <Skeleton style={tw`h-13 rounded-xl`} />
      <SkeletonList count={3} />
    </View>
  );
}
