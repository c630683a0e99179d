import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { EmptyState } from '../../components/EmptyState';
import { useAuth } from '../../context/AuthContext';

/** Tells a veterinarian without an active link how to get one. */
export function NoBusinessesState() {
  const { user } = useAuth();
  return (
    <EmptyState
      icon={Stethoscope}
      title="No farms yet"
      message={`Ask your client to open Veterinarians in their Zebu Lab app and invite ${user.email}. Their farms and orders appear once you accept.`}
    />
  );
}
