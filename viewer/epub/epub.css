/* A section that is prepared but not displayed keeps its layout. */
.book-inactive {
  visibility: hidden;
}

.book-chapters > .scroller {
  overflow-x: hidden;
  touch-action: pan-y;
}

.book-fixed-pages {
  position: relative;
  overflow: clip;
}

.book-fixed-pages > * {
  position: absolute;
  background: white;
  transform-origin: 0 0;
}

/* All input goes to the viewer page: WebKit calls no listener in a frame that forbids scripts. */
.book-frame {
  position: absolute;
  border: 0;
  color-scheme: light;
  pointer-events: none;
}

.book-links,
.book-links > a {
  position: absolute;
  top: 0;
  left: 0;
}

/* Enlarges the target of a note's number, without covering a link on the next line. */
.book-links > a::after {
  content: '';
  position: absolute;
  inset: -12px;
  z-index: -1;
}

.book-links > a:focus-visible {
  outline: 2px solid var(--accent);
}

.locked .book-links {
  display: none;
}
