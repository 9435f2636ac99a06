/* A chapter that is prepared but not displayed keeps its layout. */
.book-inactive {
  visibility: hidden;
}

.book-section,
.book-frame,
.book-overlay,
.book-link {
  position: absolute;
  top: 0;
  left: 0;
}

.book-section {
  touch-action: pan-y;
  transform-origin: 0 0;
}

.book-content {
  position: relative;
  overflow: clip;
}

/* All input goes to the viewer page: WebKit calls no listener in a frame that forbids scripts. */
.book-frame {
  border: 0;
  color-scheme: light;
  pointer-events: none;
}

.book-fixed-page {
  background: white;
  touch-action: auto;
}

.book-link:focus-visible {
  outline: 2px solid var(--accent);
}

.locked .book-link {
  display: none;
}
