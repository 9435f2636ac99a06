html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

/* The app's background colors, shown until its script has run. */
html {
  color-scheme: light dark;
  background: light-dark(#f7f2e8, #15120e);
}

#root {
  display: flex;
}

/* One color for both schemes, since the Night display darkens the app but not the browser. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #3f7fbf;
  /* Inside the control, where no scroll view or swipe container can clip it. */
  outline-offset: -2px;
}

/* A light line separates the outline from a filled control. */
:is([role='button'], [role='radio']):focus-visible {
  box-shadow: inset 0 0 0 4px light-dark(#fffdf8, #15120e);
}

@media (hover: hover) {
  :is([role='button'], [role='radio'], [role='switch'], [role='tab']):hover:not([aria-disabled]) {
    background-image: linear-gradient(rgb(143 133 115 / 12%) 0 0);
  }
}
