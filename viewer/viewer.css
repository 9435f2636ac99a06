:root {
  --accent: #1e4e7a;
  --backdrop: #ede6d7;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #15120e;
  }
}

[data-theme='sepia'] {
  --backdrop: #f2e4c8;
}

[data-theme='dark'] {
  --accent: #96bee6;
  --backdrop: #15120e;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--backdrop);
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

/* An inactive engine keeps its size, so that it can lay out the views that it prepares. */
.engine {
  position: absolute;
  inset: 0;
  background: var(--backdrop);
  visibility: hidden;
}

.engine.active {
  visibility: visible;
}

.scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  overflow-anchor: none;
  overscroll-behavior: none;
  scrollbar-width: none;
}

.scroller::-webkit-scrollbar {
  display: none;
}

.pdf-view {
  position: relative;
  overflow: hidden;
}

.standby {
  position: absolute;
  top: 0;
  width: 8px !important;
  height: 8px !important;
  margin: 0 !important;
  /* The compositor skips a layer that is hidden or fully transparent. */
  visibility: visible;
  opacity: 0.01;
  image-rendering: pixelated;
}

.pdf-view > * {
  position: absolute;
}

.pdf-view > canvas {
  object-fit: cover;
  object-position: left top;
}

.split-divider {
  left: 0;
  right: 0;
  height: 2px;
  margin-top: -1px;
  background: var(--accent);
}

.split-handle {
  position: absolute;
  top: -21px;
  right: 0;
  width: 44px;
  height: 44px;
  cursor: ns-resize;
  touch-action: none;
}

.split-handle::after {
  content: '';
  position: absolute;
  inset: 16px 0 16px 12px;
  border-radius: 6px 0 0 6px;
  background: var(--accent);
}

.locked .split-handle {
  display: none;
}

.landing-mark {
  width: 72px;
  height: 72px;
  border: 3px solid rgb(224 138 0);
  border-radius: 50%;
  background: rgb(255 184 28 / 25%);
  opacity: 0;
  pointer-events: none;
  transform: translate(-50%, -50%);
}
