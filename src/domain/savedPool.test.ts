import fc from 'fast-check';

import { keepWorkerSuffix } from './savedPool';

it.each([
  ['bc1qnew', 'bc1qold.desk', 'bc1qnew.desk'],
  ['bc1qnew.first', 'bc1qold.desk', 'bc1qnew.desk'],
  ['bc1qnew', 'account.rack.3', 'bc1qnew.rack.3'],
  ['bc1qnew.first', 'bc1qold', 'bc1qnew.first'],
  ['bc1qnew', null, 'bc1qnew'],
  ['a.b@mail.example', 'bc1qold.desk', 'a.b@mail.example.desk'],
  ['bc1qnew', 'a.b@mail.example.desk', 'bc1qnew.desk'],
  ['bc1qnew', 'a.b@mail.example', 'bc1qnew'],
])('combines poolWorker=%s and minerWorker=%s to %s', (poolWorker, minerWorker, expected) => {
  expect(keepWorkerSuffix(poolWorker, minerWorker)).toBe(expected);
});

it('always pays the account of the saved pool', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z0-9]{1,40}$/), fc.string(), (account, minerWorker) => {
      expect(keepWorkerSuffix(account, minerWorker).split('.')[0]).toBe(account);
    }),
  );
});
