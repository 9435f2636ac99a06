import { resolveReference } from './bookPaths';

test.each([
  ['../images/a%20b.png', 'EPUB/images/a b.png', ''],
  ['100%.png', 'EPUB/text/100%.png', ''],
  ['一.xhtml?query#注1', 'EPUB/text/一.xhtml', '注1'],
  ['#note', 'EPUB/text/no #1.xhtml', 'note'],
  ['../../../../outside', 'outside', ''],
])('%s resolves within the archive', (href, path, fragment) => {
  expect(resolveReference(href, 'EPUB/text/no #1.xhtml')).toEqual({ path, fragment });
});

test.each(['https://site.test/a', '//site.test/a', 'file:///a', 'javascript:void 0', 'http://['])(
  '%s is not a reference into the book',
  (href) => {
    expect(resolveReference(href, 'EPUB/chapter.xhtml')).toBeNull();
  },
);
