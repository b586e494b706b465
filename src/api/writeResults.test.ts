import { createRejection } from './writeResults';

it('masks the whole of a password that contains another', () => {
  const rejection = createRejection('miner', 'bad value abc-def', ['abc', 'abc-def']);

  expect(rejection.deviceMessage).toBe('bad value •••');
});
