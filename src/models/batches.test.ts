import { visitInBatches } from './batches';

const items = Array.from({ length: 5000 }, (_, index) => index);

test('visits every item in order', async () => {
  const actual: number[] = [];

  await visitInBatches(items, (item) => actual.push(item));

  expect(actual).toEqual(items);
});

test('lets a pending task run before the last item', async () => {
  const pendingTask = jest.fn();

  await visitInBatches(items, (_, index) => {
    if (index === 0) setTimeout(pendingTask, 0);
  });

  expect(pendingTask).toHaveBeenCalled();
});
