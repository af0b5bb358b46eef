/* Makes the page behave like a phone's window, with a status bar and a home indicator. */
:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
}

@media (max-height: 700px) {
  :root {
    --top-inset: 24px;
    --bottom-inset: 16px;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring. */
:focus {
  outline: none;
}

/* react-native-safe-area-context measures env(safe-area-inset-*) on this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

html::before,
html::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

html::before {
  content: '9:41';
  top: 0;
  left: 28px;
  color: white;
  font: 600 14px / var(--top-inset) sans-serif;
}

html::after {
  content: '';
  bottom: 6px;
  left: 34%;
  width: 32%;
  height: 4px;
  border-radius: 2px;
  background: white;
}
