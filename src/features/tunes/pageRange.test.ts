import { createPageRangeFormSchema } from './pageRange';

test.each([
  ['firstPage', 2],
  ['documentEnd', 9],
] as const)('an empty last page defaults to %s', (defaultEndPage, endPage) => {
  const range = createPageRangeFormSchema(10, defaultEndPage).parse({
    title: 'Reel',
    firstPage: '3',
    lastPage: '',
  });

  expect(range).toEqual({ title: 'Reel', startPage: 2, endPage });
});

test.each([
  ['title', ' '],
  ['firstPage', ''],
  ['firstPage', '0'],
  ['firstPage', '2.5'],
  ['lastPage', '11'],
  ['lastPage', '2'],
])('reports %s "%s" at that field', (name, text) => {
  const fields = { title: 'Reel', firstPage: '3', lastPage: '4', [name]: text };

  expect(createPageRangeFormSchema(10, 'firstPage').safeParse(fields).error?.issues).toMatchObject([
    { path: [name] },
  ]);
});
