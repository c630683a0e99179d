import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Reloads a query when the user returns to its screen. A tab stays mounted, so
 * `refetchOnMountOrArgChange` covers only its first visit.
 *
 * @param {() => unknown} refetch
 */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  const hasBlurredRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        hasBlurredRef.current = true;
      }),
    [navigation],
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasBlurredRef.current) {
          refetch();
        }
      }),
    [navigation, refetch],
  );
}
