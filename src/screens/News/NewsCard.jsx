import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { formatShortDate } from '../../utils/dates';
import { NewsImage } from './NewsImage';

/**
 * @param {object} props
 * @param {import('../../api/generated/schemas').NewsSummary} props.item
 * @param {boolean} [props.isFeatured] Shows the image at full width.
 * @param {import('react').ReactNode} [props.badge] Shown before the date.
 */
export function NewsCard({ item, isFeatured = false, badge, onPress }) {
  const { tw } = useTheme();
  return (
    <Card
      style={
        isFeatured ? tw`overflow-hidden p-0` : tw`flex-row items-center gap-3`
      }
      onPress={onPress}
    >
      <NewsImage imageUrl={item.imageUrl} isThumbnail={!isFeatured} />
      <View style={tw.style('gap-1', isFeatured ? 'p-4' : 'flex-1')}>
        <AppText
          variant={isFeatured ? 'heading' : 'body'}
          weight="semibold"
          numberOfLines={3}
        >
          {item.title}
        </AppText>
        <View style={tw`flex-row flex-wrap items-center gap-2`}>
          {badge}
          <AppText variant="caption" tone="muted">
            {formatShortDate(item.publishedAt ?? item.createdAt)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
