import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';

export function ReviewCard({ title, isEditDisabled, onEdit, children }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-1.5 pt-0`}>
      <View style={tw`-mb-2 flex-row items-center gap-3`}>
        <AppText role="heading" variant="overline" style={tw`flex-1`}>
          {title}
        </AppText>
        <Button
          label="Edit"
          aria-label={`Edit ${title.toLowerCase()}`}
          variant="link"
          isDisabled={isEditDisabled}
          onPress={onEdit}
          style={tw`min-h-12 min-w-12 justify-end`}
        />
      </View>
      {children}
    </Card>
  );
}
