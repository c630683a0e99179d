import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import logoUrl from '../../src/assets/logo.svg';
import { ConnectionSection } from './panel/ConnectionSection';
import { InboxSection } from './panel/InboxSection';
import { PushSection } from './panel/PushSection';
import { TestLoginsSection } from './panel/TestLoginsSection';
import './frame.css';

// Each section is one file in panel/ and receives `restartApp`.
const SECTIONS = [
  TestLoginsSection,
  ConnectionSection,
  PushSection,
  InboxSection,
];

function Preview() {
  const [launch, setLaunch] = useState({
    count: 0,
    path: window.location.pathname + window.location.search,
  });
  const restartApp = () =>
    setLaunch(({ count }) => ({ count: count + 1, path: '/' }));

  return (
    <main>
      <div className="phone">
        <iframe key={launch.count} title="Zebu Lab" src={launch.path} />
        <div className="status-bar" />
      </div>
      <aside>
        <header>
          <img src={logoUrl} alt="" />
          <div>
            <h1>Zebu Lab</h1>
            <p>The phone app in a browser, on your local server.</p>
          </div>
        </header>
        {SECTIONS.map(Section => (
          <Section key={Section.name} restartApp={restartApp} />
        ))}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')).render(<Preview />);
