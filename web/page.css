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

:focus-visible:not(input, textarea) {
  outline: 2px solid light-dark(#1e4e7a, #96bee6);
  outline-offset: 1px;
}
