import { createStep, formatOrder, insertOrder, listPageVisits, recordPage } from './playingOrder';

const createOrder = (...pageNumbers: number[]) =>
  pageNumbers.map((pageNumber) => createStep(pageNumber - 1));
const DAL_SEGNO = createOrder(1, 2, 1, 2, 3, 4, 2, 5);

describe('listPageVisits', () => {
  test('continues in printed order around each playing order', () => {
    const visits = listPageVisits({ startPage: 0, endPage: 6 }, [
      createOrder(5, 6, 5),
      createOrder(2, 3, 2, 3),
    ]);
    expect(formatOrder(visits)).toBe('1, 2, 3, 2, 3, 4, 5, 6, 5, 7');
  });

  test('numbers the passes through each page', () => {
    const visits = listPageVisits({ startPage: 0, endPage: 4 }, [DAL_SEGNO]);
    expect(visits.map((visit) => visit.passIndex)).toEqual([0, 0, 1, 1, 0, 0, 2, 0]);
  });

  test('stays within the range of a set item', () => {
    const visits = listPageVisits({ startPage: 2, endPage: 3 }, [
      createOrder(1, 2, 1, 3, 4, 3, 4, 5),
    ]);
    expect(formatOrder(visits)).toBe('3, 4, 3, 4');
  });

  test('includes a skipped page that the user asks for', () => {
    expect(formatOrder(listPageVisits({ startPage: 0, endPage: 3 }, [createOrder(1, 4)], 2))).toBe(
      '1, 3, 4',
    );
  });
});

describe('insertOrder', () => {
  test('replaces only the orders that share pages with the new one', () => {
    const orders = insertOrder([createOrder(1, 2, 1), createOrder(7, 8, 7)], createOrder(2, 3, 2));
    expect(orders.map(formatOrder)).toEqual(['7, 8, 7', '2, 3, 2']);
  });

  test('keeps no order that equals the printed one', () => {
    expect(insertOrder([DAL_SEGNO], createOrder(1, 2, 2, 3))).toEqual([]);
  });
});

test('recording keeps only the last of several steps back', () => {
  const visitedPageIndexes = [0, 1, 2, 3, 2, 1, 4];
  expect(formatOrder(visitedPageIndexes.reduce(recordPage, []))).toBe('1, 2, 3, 4, 2, 5');
});
