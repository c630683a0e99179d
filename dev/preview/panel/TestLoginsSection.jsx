import { useState } from 'react';
import testLogins from '../../test-logins.json';
import { fileStorage } from '../services/fileStorage';
import { tokenStore } from '../services/tokenStore';

const ROLE_LABELS = { client: 'Client', vet: 'Veterinarian', lab: 'Lab staff' };

async function fetchToken(email) {
  const response = await fetch(
    `/dev-inbox/verifications?${new URLSearchParams({ email })}`,
    { method: 'POST' },
  );
  if (!response.ok) {
    throw new Error(`Sign-in failed: ${await response.text()}`);
  }
  const { session } = await response.json();
  if (!session) {
    throw new Error(`The database has no account for ${email}.`);
  }
  return session.token;
}

export function TestLoginsSection({ restartApp }) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn(email) {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const token = await fetchToken(email);
      localStorage.clear();
      await fileStorage.deletePath('');
      await tokenStore.setToken(token);
      restartApp();
    } catch (error) {
      setErrorMessage(error.message);
    }
    setIsPending(false);
  }

  return (
    <section>
      <h2>Test logins</h2>
      <p>Requests a one-time code, reads it from the inbox and signs in.</p>
      {testLogins.map(({ email, displayName, role }) => (
        <button
          key={email}
          className="row"
          disabled={isPending}
          onClick={() => signIn(email)}
        >
          <span>
            <strong>{displayName}</strong>
            <small>{email}</small>
          </span>
          <span className="badge">{ROLE_LABELS[role]}</span>
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
