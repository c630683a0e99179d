@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no permanent scrollbar and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * env(safe-area-inset-*) is zero in an iframe. This sets the padding of the
 * element from which react-native-safe-area-context reads the insets.
 */
.framed > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  font: 15px Inter-Medium;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  font: inherit;
}

.date-picker label {
  display: grid;
  gap: 8px;
}

.date-picker footer {
  display: flex;
  justify-content: end;
  gap: 8px;
  margin-top: 16px;
}

.pdf-pages {
  position: absolute;
  inset: 0;
  overflow-y: auto;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  background: #fff;
}
