/* Sized for a cook who stands a metre from the screen. */
.recipe {
  display: grid;
  grid-template:
    'slide' minmax(0, 1fr)
    'ingredients' auto
    'controls' auto
    / minmax(0, 1fr);
  height: 100%;
  font-size: 22px;
}

.slide {
  grid-area: slide;
  font-size: calc(1em * var(--scale));
}

.slide h1 {
  margin: 0;
  font-size: 1.5em;
}

.slide .overline {
  margin: 2.2em 0 0.6em;
  font-size: max(13px, 0.55em);
}

.slide .step-title {
  padding-bottom: 0.5em;
  border-bottom: 1px solid var(--divider);
  color: var(--accent);
  font-size: 1.15em;
}

.step-title span {
  color: var(--textMuted);
  font-weight: 400;
}

.step-text {
  margin: 0.6em 0 0;
  font-size: 1.6em;
  line-height: 1.32;
}

.ingredient-panel {
  grid-area: ingredients;
  max-height: 42vh;
  padding: calc(var(--margin) * 0.7) var(--margin);
  overflow: hidden;
  border-top: 1px solid var(--divider);
  background: var(--surface);
  font-size: max(15px, 0.8em * var(--scale));
}

.ingredient-panel .overline {
  margin: 0 0 0.6em;
}

.ingredient-columns {
  columns: 2 11em;
  column-gap: 1.2em;
  font-family: var(--sans);
  line-height: 1.3;
}

.ingredient-columns h3 {
  margin: 0;
  padding: 0.7em 0 0.3em;
  break-after: avoid;
  font: italic 700 1em var(--serif);
}

.ingredient-columns ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.ingredient-columns li {
  padding: 0.36em 0;
  border-top: 1px solid var(--divider);
  break-inside: avoid;
}

.ingredient-columns b {
  color: var(--accent);
}

.recipe-controls {
  grid-area: controls;
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 8px var(--margin);
  border-top: 1px solid var(--divider);
  background: var(--surface);
}

.recipe-controls button {
  min-width: 96px;
  min-height: 44px;
  border: 1px solid var(--textMuted);
  border-radius: 6px;
  background: none;
  color: var(--text);
  font: 600 16px var(--sans);
  cursor: pointer;
}

.recipe-controls button:active {
  opacity: 0.6;
}

.at-start button.back,
.at-end button.forward {
  visibility: hidden;
}

.progress {
  display: flex;
  flex: 1;
  gap: min(4px, 1%);
}

.progress span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--divider);
}

.progress .done {
  background: var(--accent);
}

@media (min-width: 700px) and (min-height: 500px) {
  .recipe {
    font-size: 34px;
  }
}

@media (min-width: 600px) and (orientation: landscape) {
  .recipe {
    grid-template:
      'ingredients slide' minmax(0, 1fr)
      'controls controls' auto
      / auto minmax(0, 1fr);
  }

  .ingredient-panel {
    width: 36vw;
    max-height: none;
    padding-top: var(--margin);
    border-top: 0;
    border-inline-end: 1px solid var(--divider);
  }

  .ingredient-panel .ingredient-columns {
    columns: auto;
  }
}

@media (max-height: 360px) {
  .recipe-controls button {
    display: none;
  }
}
