import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { FileView } from './FileView';
import { PdfDocument } from './PdfDocument';

function PageSkeleton() {
  const { tw } = useTheme();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading"
      style={tw`gap-4 p-6`}
    >
      <Skeleton style={tw`h-8 w-2/5`} />
      <Skeleton style={tw`w-3/4`} />
      <Skeleton style={tw`w-3/5`} />
      <Skeleton style={tw`h-60`} />
    </Card>
  );
}

/** Shows any PDF of the API. `route.params` is a `FileRequest` with a `title`. */
export function DocumentScreen({ route }) {
  const { title, ...fileRequest } = route.params;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FileView request={fileRequest} label="PDF" skeleton={<PageSkeleton />}>
        {(file, onError) => <PdfDocument file={file} onError={onError} />}
      </FileView>
    </Screen>
  );
}
