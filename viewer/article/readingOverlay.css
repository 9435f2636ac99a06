/* The app sets the colors from its theme. An important rule of :host overrides the site's. */
:host {
  all: initial !important;
  position: fixed !important;
  inset: 0 !important;
  z-index: 2147483647 !important;
}

* {
  box-sizing: border-box;
}

.reading-view {
  --serif: 'Iowan Old Style', 'Palatino Linotype', 'Noto Serif', Georgia, serif;
  --sans: system-ui, sans-serif;
  --margin: clamp(20px, 5vmin, 56px);
  --scale: 1;

  height: 100%;
  background: var(--background);
  color: var(--text);
  font-family: var(--serif);
  overflow-wrap: break-word;
  scrollbar-color: var(--divider) transparent;
  -webkit-text-size-adjust: 100%;
}

.scroller {
  height: 100%;
  padding: var(--margin);
  overflow: hidden auto;
  overscroll-behavior: contain;
  outline: 0;
  touch-action: pan-y pinch-zoom;
}

:is(a, button):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

h1,
h2,
h3,
h4 {
  line-height: 1.25;
}

.overline {
  color: var(--textMuted);
  font: 700 13px / 1.3 var(--sans);
  letter-spacing: 0.09em;
  text-transform: uppercase;
}

.details {
  display: flex;
  flex-wrap: wrap;
  gap: 0.2em 1.4em;
  margin: 0.6em 0 0;
  color: var(--textMuted);
  font: 0.8em / 1.4 var(--sans);
}
