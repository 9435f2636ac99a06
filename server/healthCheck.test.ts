import { createHealthCheck } from './healthCheck';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the checks of one second share one query', async () => {
  const queryDatabase = jest.fn(() => Promise.resolve());
  const checkHealth = createHealthCheck(queryDatabase);

  await Promise.all([checkHealth(), checkHealth()]);
  await checkHealth();

  expect(queryDatabase).toHaveBeenCalledTimes(1);
});

test('an outage is reported a second after the last success', async () => {
  const queryDatabase = jest.fn(() => Promise.resolve());
  const checkHealth = createHealthCheck(queryDatabase);
  await checkHealth();

  queryDatabase.mockRejectedValue(new Error('Connection refused'));
  jest.advanceTimersByTime(1000);

  await expect(checkHealth()).rejects.toThrow('Connection refused');
});
