article {
  max-width: 34em;
  margin: 0 auto 2em;
  font-size: 19px;
  line-height: 1.6;
}

@media (min-width: 700px) and (min-height: 500px) {
  article {
    font-size: 22px;
  }
}

article > header {
  margin-bottom: 1.4em;
  padding-bottom: 1em;
  border-bottom: 1px solid var(--divider);
}

article h1 {
  margin: 0;
  font-size: 1.7em;
}

article h2 {
  margin: 1.6em 0 0.5em;
  font-size: 1.3em;
}

article :is(h3, h4, h5, h6) {
  margin: 1.4em 0 0.4em;
  font-size: 1.05em;
}

article a[href] {
  color: var(--accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.15em;
}

article :is(sup, sub) {
  font-size: 0.7em;
  line-height: 0;
}

article :is(img, svg, video) {
  max-width: 100%;
  height: auto;
  vertical-align: middle;
}

/* Formulas and diagrams are often black on transparent, and would vanish in the dark theme. */
article img {
  border-radius: 3px;
  background: white;
  color: black;
  font: 14px var(--sans);
}

article figure {
  margin: 1.4em 0;
}

article :is(figcaption, caption) {
  padding: 0.5em 0;
  color: var(--textMuted);
  font: 0.75em / 1.4 var(--sans);
}

article blockquote {
  margin-inline: 0;
  padding-inline-start: 1em;
  border-inline-start: 2px solid var(--accent);
}

article hr {
  border: 0;
  border-top: 1px solid var(--divider);
}

article table {
  display: block;
  margin: 1.2em 0;
  overflow-x: auto;
  border-collapse: collapse;
  font: 0.85em / 1.45 var(--sans);
}

article :is(td, th) {
  padding: 0.4em 0.6em;
  border-bottom: 1px solid var(--divider);
  text-align: start;
  vertical-align: top;
}

/* A table that holds tables lays out the page, and its columns would not fit side by side. */
article table:has(table),
article table:has(table) > * > tr > td {
  display: block;
  padding: 0;
  border: 0;
  font: inherit;
}

article :is(td, th) p {
  margin: 0.2em 0;
}

article dt img {
  max-width: 2em;
}

article dt > * {
  margin-inline-end: 0.4em;
}

article :is(pre, code) {
  font-family: ui-monospace, Menlo, 'DejaVu Sans Mono', monospace;
}

article code {
  font-size: 0.85em;
}

/* Never wrapped, so that whatever the text aligns stays aligned. */
article pre {
  overflow: auto hidden;
  font-size: 0.8em;
  line-height: 1.45;
  white-space: pre;
}

article pre * {
  font-size: inherit;
}

article pre:not(.monospace-sheet) {
  padding: 0.8em 1em;
  border: 1px solid var(--divider);
  border-radius: 3px;
  background: var(--surface);
}

article:has(.monospace-sheet, .positioned-sheet) {
  max-width: 52em;
}

article pre.monospace-sheet {
  font-size: calc(1.15em * var(--scale));
}

.chord {
  color: var(--accent);
  font-weight: 700;
}

.positioned-sheet {
  font-size: 1.25em;
  line-height: 1.3;
}

.sheet-line,
.sheet-word {
  display: flex;
  align-items: flex-end;
}

.sheet-line {
  flex-wrap: wrap;
  margin: 0.5em 0 0;
}

.sheet-line.starts-stanza {
  margin-top: 1.4em;
}

.sheet-syllable {
  display: grid;
  white-space: pre;
}

.sheet-syllable .chord {
  padding-inline-end: 0.5em;
  font-family: var(--sans);
  font-size: 0.85em;
}
