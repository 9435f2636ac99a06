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
  outline-offset: 1px;
}

/* A button's ring lies inside it, where nothing clips it, and above its fill or thumbnail. */
:is([role='button'], [role='radio'], [role='tab']):focus-visible {
  outline-color: transparent;
}

:is([role='button'], [role='radio'], [role='tab']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid #3f7fbf;
  border-radius: inherit;
  box-shadow: inset 0 0 0 1px light-dark(#fffdf8, #15120e);
}

@media (hover: hover) {
  :is([role='button'], [role='radio'], [role='switch'], [role='tab']):hover:not([aria-disabled]) {
    background-image: linear-gradient(rgb(143 133 115 / 12%) 0 0);
  }
}
