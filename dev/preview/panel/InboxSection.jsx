import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns null while the inbox is unreachable. */
function useMessages() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const intervalId = setInterval(
      () =>
        fetch('/dev-inbox/messages')
          .then(response => response.json())
          .then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);
  return messages;
}

export function InboxSection() {
  const messages = useMessages();
  return (
    <section>
      <h2>Mail inbox</h2>
      {messages === null && <p role="alert">The inbox is not running.</p>}
      {messages?.length === 0 && (
        <p>No mail yet. Sign in with any address and its code arrives here.</p>
      )}
      {messages?.map(({ id, to, subject, text, code, receivedAt }) => (
        <details key={id}>
          <summary className="row">
            <span>
              {subject}
              <small>
                {to} · {format(receivedAt, 'HH:mm')}
              </small>
            </span>
            {code && <code className="badge">{code}</code>}
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </section>
  );
}
