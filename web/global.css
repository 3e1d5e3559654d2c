@import './fonts.css';

/* These repeat src/theme because they apply before any script has loaded. */
:root {
  --page-color: #f4f5f7;
  --focus-color: #4f46e5;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-color: #0c111d;
    --focus-color: #a5b4fc;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page-color);
  font-family: 'Inter-Regular', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

#root {
  display: flex;
  flex-direction: column;
}

#root:empty {
  background: url('/favicon.svg') center / 72px no-repeat;
}

* {
  scrollbar-width: thin;
}

/* These handle touches themselves, so the browser must not scroll or zoom the page. */
#signature-pad,
#zoom-viewport {
  touch-action: none;
}

/* Drawn inside the element, because lists and scroll views clip anything outside it. */
:focus-visible {
  outline: 2px solid var(--focus-color);
  outline-offset: -2px;
}

/* The inner line separates the ring from a filled button of the same colour. */
:is(button, [role='button']):focus-visible {
  box-shadow: inset 0 0 0 4px var(--page-color);
}

/* Text fields show focus with their own border. */
:is(input:not([type='checkbox'], [type='radio']), textarea, [tabindex='-1']):focus-visible {
  outline: none;
}
