import { createFakeClock } from './fakeClock';
import { createFakeSubscriptionService } from './fakeSubscriptionService';

function createService(mode) {
  const service = createFakeSubscriptionService(createFakeClock(Date.parse('2027-01-10T12:00')));
  service.mode = mode;
  return service;
}

afterEach(() => jest.useRealTimers());

test('grants the plan in mode succeed', async () => {
  const service = createService('succeed');

  await service.purchase('supporter-yearly');

  expect(await service.status()).toMatchObject({
    planId: 'supporter-yearly',
    endDate: '2028-01-09',
  });
});

test('grants nothing in mode cancel', async () => {
  const service = createService('cancel');

  expect(await service.purchase('supporter-yearly')).toEqual({ outcome: 'cancelled' });
  expect(await service.restore()).toEqual({ outcome: 'nothingToRestore' });
});

test('answers after 3 s in mode slow', async () => {
  jest.useFakeTimers();
  const handlePlans = jest.fn();
  void createService('slow').listPlans().then(handlePlans);

  await jest.advanceTimersByTimeAsync(2999);
  expect(handlePlans).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handlePlans).toHaveBeenCalled();
});

test('rejects in mode fail', async () => {
  await expect(createService('fail').listPlans()).rejects.toThrow('mode "fail"');
});
