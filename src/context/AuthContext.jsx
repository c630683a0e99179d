import { createContext, useContext, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRevokeSessionMutation } from '../api/authApi';
import { meApi, useGetProfileQuery } from '../api/meApi';
import { selectToken, signedIn, signedOut } from '../store/sessionSlice';

/**
 * @typedef {object} Auth
 * @property {import('../api/generated/schemas').Profile | null} user Never null in a signed-in screen.
 * @property {boolean} hasSession True before `user` has loaded, too.
 * @property {(session: { token: string, user: object }) => void} signIn
 * @property {() => Promise<void>} signOut Signs out on this phone even if the server is unreachable.
 */

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const dispatch = useDispatch();
  const hasSession = useSelector(selectToken) !== null;
  const [revokeSession] = useRevokeSessionMutation();
  const { currentData: profile } = useGetProfileQuery(undefined, {
    skip: !hasSession,
    refetchOnMountOrArgChange: false,
  });

  const auth = useMemo(
    () => ({
      hasSession,
      user: (hasSession && profile) || null,
      signIn({ token, user }) {
        dispatch(
          meApi.util.upsertQueryEntries([
            { endpointName: 'getProfile', arg: undefined, value: user },
          ]),
        );
        dispatch(signedIn({ token }));
      },
      async signOut() {
        await revokeSession();
        dispatch(signedOut());
      },
    }),
    [dispatch, hasSession, profile, revokeSession],
  );

  return <AuthContext value={auth}>{children}</AuthContext>;
}

/** @returns {Auth} */
export function useAuth() {
  return useContext(AuthContext);
}
