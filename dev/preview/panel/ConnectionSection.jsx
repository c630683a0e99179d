import { useState } from 'react';
import { CONNECTION_KEY, readConnection } from '../services/connection';
import { tokenStore } from '../services/tokenStore';

const SWITCHES = [
  { value: 'offline', label: 'Offline' },
  { value: 'unreachable', label: 'Server unreachable' },
];

export function ConnectionSection({ restartApp }) {
  const [, setChangeCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);

  function setConnection(connection) {
    localStorage.setItem(CONNECTION_KEY, connection);
    setChangeCount(count => count + 1);
  }

  async function expireSession() {
    const response = await fetch('/api/auth/signout', {
      method: 'POST',
      headers: { Authorization: `Bearer ${await tokenStore.getToken()}` },
    });
    setErrorMessage(response.ok ? null : 'There is no session to expire.');
  }

  return (
    <section>
      <h2>Connection</h2>
      <div className="columns">
        {SWITCHES.map(({ value, label }) => (
          <label key={value} className="row">
            <span>{label}</span>
            <input
              type="checkbox"
              role="switch"
              checked={readConnection() === value}
              onChange={event =>
                setConnection(event.target.checked ? value : 'online')
              }
            />
          </label>
        ))}
        <button className="row" onClick={expireSession}>
          Expire session
        </button>
        <button className="row" onClick={restartApp}>
          Restart app
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
