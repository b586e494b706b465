import fc from 'fast-check';

import { repairJson } from './jsonRepair';
import { getFirstRow, getRows, parseReply, type RpcReply } from './rpc';

const SUCCESS_HEADER = '"STATUS":[{"STATUS":"S","Code":70,"Msg":"stats"}]';

describe('repairJson', () => {
  it.each([
    ['[{"a":1}{"b":2}]', [{ a: 1 }, { b: 2 }]],
    ['[,{"a":1}]', [{ a: 1 }]],
    ['{"a":1,}', { a: 1 }],
    ['{"a":"two\nlines"}', { a: 'two lines' }],
    ['{"a":"1""b":"2"}', { a: '1', b: '2' }],
    ['{"a":"""b":""}', { a: '', b: '' }],
    ['{"a":inf,"b":-nan}', { a: null, b: null }],
    ['{"error_code":["110":"2027-01-10"]}', { error_code: { 110: '2027-01-10' } }],
  ])('repairs %j', (text, expected) => {
    expect(JSON.parse(repairJson(text))).toEqual(expected);
  });

  it('keeps the defects’ patterns inside a string literal', () => {
    const text = '}{ [, ,} nan "" \\';

    expect(JSON.parse(repairJson(`{"User":${JSON.stringify(text)},}`))).toEqual({ User: text });
  });

  it('leaves valid JSON unchanged', () => {
    fc.assert(fc.property(fc.json(), (text) => repairJson(text) === text));
  });
});

describe('parseReply', () => {
  it.each([
    ['S', true],
    ['I', true],
    ['W', false],
    ['E', false],
    ['F', false],
  ])('reads status %s as isSuccess=%s', (status, isSuccess) => {
    const text = JSON.stringify({ STATUS: [{ STATUS: status, Code: 118, Msg: 'text' }] });

    expect(parseReply(text)).toMatchObject({ isSuccess, code: 118, message: 'text' });
  });

  it('reads the reply to restart as a success', () => {
    expect(parseReply('{"STATUS":"RESTART","id":1}')?.isSuccess).toBe(true);
  });

  it.each([
    '',
    ',"id":1}',
    'Socket connect failed: Connection refused\n',
    '{"STATUS":"online"}',
    '{"STATUS":[]}',
    `{${SUCCESS_HEADER},"STATS":[{"a":`,
  ])('finds no envelope in %j', (text) => {
    expect(parseReply(text)).toBeNull();
  });

  it('never throws', () => {
    const fragments = fc.constantFrom(...'{}[],:"\\\n', SUCCESS_HEADER, 'nan', '"error_code":');
    fc.assert(
      fc.property(fc.array(fragments), (parts) => {
        expect(() => parseReply(parts.join(''))).not.toThrow();
      }),
    );
  });
});

describe('rows', () => {
  it('skips the items that are not objects', () => {
    const reply = parseReply(`{${SUCCESS_HEADER},"STATS":[1,null,{"a":1},[]]}`) as RpcReply;

    expect(getRows(reply, 'STATS')).toEqual([{ a: 1 }]);
  });

  it('has none for a failed command', () => {
    const reply = parseReply('{"STATUS":[{"STATUS":"E"}],"STATS":[{"a":1}]}') as RpcReply;

    expect(getRows(reply, 'STATS')).toEqual([]);
  });

  it('takes the row of a flat envelope from Msg', () => {
    const reply = parseReply('{"STATUS":"S","Msg":{"Elapsed":5}}') as RpcReply;

    expect(getFirstRow(reply, 'SUMMARY')).toEqual({ Elapsed: 5 });
  });
});
