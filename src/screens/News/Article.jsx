import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../utils/dates';
import { MarkdownBody } from './MarkdownBody';
import { NewsImage } from './NewsImage';

export function Article({ item }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`overflow-hidden p-0`}>
      {item.imageUrl && <NewsImage imageUrl={item.imageUrl} />}
      <View style={tw`gap-1.5 p-4`}>
        <AppText role="heading" variant="title">
          {item.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {item.publishedAt ? formatDate(item.publishedAt) : 'Draft'}
        </AppText>
        <MarkdownBody text={item.body} />
      </View>
    </Card>
  );
}
