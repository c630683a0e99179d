import {
  useGetPasskeyAvailabilityQuery,
  useIsPasskeySupportedQuery,
} from '../../api/passkeysApi';

/**
 * A value is undefined while it is unknown. Only a device that supports passkeys asks the server.
 *
 * @returns {{ hasDeviceSupport?: boolean, hasServerSupport?: boolean }}
 */
export function usePasskeySupport() {
  const { data: hasDeviceSupport } = useIsPasskeySupportedQuery();
  const { data: availability } = useGetPasskeyAvailabilityQuery(undefined, {
    skip: !hasDeviceSupport,
  });
  return { hasDeviceSupport, hasServerSupport: availability?.isAvailable };
}
