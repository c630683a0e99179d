@import './fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#e9efee, #070c16);
  --card: light-dark(#fff, #172033);
  --border: light-dark(#dde2e6, #2a364b);
  --text: light-dark(#111827, #f9fafb);
  --muted: light-dark(#5b6472, #9ca3af);
  --primary: light-dark(#0f766e, #2dd4bf);
  --tint: light-dark(#ddf5f1, #123b3c);
  --error: light-dark(#b91c1c, #fca5a5);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
  --phone-height: clamp(568px, 100vh - 56px, 844px);
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--phone-height);
  overflow: hidden;
  border: 12px solid #10151f;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px #3a4354,
    0 24px 60px #053f3a40;
}

.phone iframe {
  background: var(--background);
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #10151f;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: 47px;
  mask: url('./status-bar.svg');
  pointer-events: none;
}

/* Black on a light screen and white on a dark one. */
.status-bar,
.phone::after {
  backdrop-filter: grayscale(1) invert(1) contrast(20);
}

aside {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 380px;
  height: calc(var(--phone-height) + 24px);
  overflow-y: auto;
}

aside > header {
  display: flex;
  align-items: center;
  gap: 12px;
}

aside > header img {
  width: 36px;
  padding: 8px;
  border-radius: 14px;
  background: #fff;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 21px Inter-Bold;
}

h2,
strong {
  font: 15px Inter-SemiBold;
}

p,
small {
  color: var(--muted);
  font-size: 13px;
}

[role='alert'] {
  color: var(--error);
}

section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.row:hover {
  border-color: var(--primary);
}

.row:disabled {
  opacity: 0.6;
  cursor: progress;
}

.row > :first-child {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.badge {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--primary);
  font: 12px Inter-SemiBold;
}

code.badge {
  font: 15px JetBrainsMono-SemiBold;
  user-select: all;
}

pre {
  margin: 8px 12px;
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.columns {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px;
}
