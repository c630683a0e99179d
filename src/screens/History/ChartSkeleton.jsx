import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';

export function ChartSkeleton() {
  const { tw } = useTheme();
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={tw`gap-3`}>
      <Skeleton style={tw`w-3/5`} />
      <Skeleton style={tw`h-8 w-1/3`} />
      <Skeleton style={tw`h-48 rounded-xl`} />
    </Card>
  );
}
