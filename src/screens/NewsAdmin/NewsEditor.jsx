import { View } from 'react-native';
import { getLengthLimits } from '../../api/formSchemas';
import { vNewsItemRequest } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { SaveConflictSheet } from '../Manage/SaveConflictSheet';
import { Article } from '../News/Article';
import { NewsEditorBar } from './NewsEditorBar';
import { NewsImageField } from './NewsImageField';
import { NewsItemMenu } from './NewsItemMenu';
import { NewsStatusBadge } from './NewsStatusBadge';
import { useNewsEditor } from './useNewsEditor';

const MAX_BODY_LENGTH = getLengthLimits(
  vNewsItemRequest.entries.body,
).maxLength;

export function NewsEditor({ initialItem }) {
  const { tw } = useTheme();
  const editor = useNewsEditor(initialItem);
  const { item, form, text, savedCopy, isPreviewing, setIsPreviewing } = editor;

  return (
    <Screen>
      <ScreenHeader
        title={initialItem ? 'Edit news' : 'Write news'}
        right={item && <NewsItemMenu editor={editor} />}
      >
        <View style={tw`-mb-1 flex-row flex-wrap items-center gap-x-2`}>
          <Chip
            label="Write"
            isSelected={!isPreviewing}
            onPress={() => setIsPreviewing(false)}
          />
          <Chip
            label="Preview"
            isSelected={isPreviewing}
            onPress={() => setIsPreviewing(true)}
          />
          <View style={tw`grow items-end`}>
            <NewsStatusBadge item={item} />
          </View>
        </View>
      </ScreenHeader>
      {isPreviewing ? (
        <ScrollScreen key="preview">
          <Article
            item={{
              ...item,
              title: text.title.trim() || 'No title yet',
              body: text.body,
            }}
          />
        </ScrollScreen>
      ) : (
        <ScrollScreen key="form">
          <FormField
            control={form.control}
            name="title"
            label="Title"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('body')}
          />
          <FormField
            control={form.control}
            name="body"
            label="Text"
            multiline
            hint={`Format with ## Heading, **bold**, - list and\n[link](https://…). Up to ${MAX_BODY_LENGTH.toLocaleString('en-GB')} characters.`}
            inputStyle={tw`min-h-52`}
          />
          <NewsImageField editor={editor} />
        </ScrollScreen>
      )}
      <NewsEditorBar editor={editor} />
      <ConfirmSheet {...editor.discardSheetProps} />
      {savedCopy && (
        <SaveConflictSheet {...editor.conflictSheetProps}>
          <AppText weight="semibold">{savedCopy.title}</AppText>
          <AppText>{savedCopy.body}</AppText>
        </SaveConflictSheet>
      )}
    </Screen>
  );
}
