import { SafeAreaView } from 'react-native-safe-area-context';
import { useGetProfileQuery } from '../../api/meApi';
import { QueryView } from '../../components/QueryView';
import { useTheme } from '../../context/ThemeContext';

/** Shown between restoring a session and loading its user, whose role selects the tabs. */
export function AccountLoadingScreen() {
  const { tw } = useTheme();
  const profileQuery = useGetProfileQuery();
  return (
    <SafeAreaView edges={['top']} style={tw`flex-1 bg-background`}>
      <QueryView query={profileQuery}>{() => null}</QueryView>
    </SafeAreaView>
  );
}
