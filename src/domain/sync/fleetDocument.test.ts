import fc from 'fast-check';

import { buildMiner } from '../../../test/builders';
import { buildRecords } from '../../../test/syncHarness';
import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { parseDocument, serializeDocument } from './fleetDocument';

const RECORDS = buildRecords({ miners: [buildMiner({ name: 'Küche "=1+1" ⛏️' })] });
const TEXT = serializeDocument(RECORDS);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, 2);

it.each([
  ['as written', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['indented with CRLF', `${INDENTED_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['with an unknown field', TEXT.replace('"port"', '"password":"secret","port"')],
])('reads a document %s', (_title, text) => {
  expect(parseDocument(text)).toEqual({ records: RECORDS });
});

it.each([
  ['empty', ' \r\n'],
  ['oversized', TEXT.padEnd(MAX_IMPORT_BYTES + 1)],
  ['oversized', 'ü'.repeat(MAX_IMPORT_BYTES / 2 + 1)],
  ['not_json', TEXT.slice(0, -20)],
  ['other_format', '{"miners":[]}'],
  ['other_format', 'null'],
  ['newer_format', '{"format":"hashhearth-fleet","formatVersion":2}'],
])('refuses a document as %s', (reason, text) => {
  expect(parseDocument(text)).toEqual({ problem: { reason } });
});

it.each([
  ['host', { host: '203.0.113.9' }],
  ['port', { port: 0 }],
  ['name', { name: ' ' }],
  ['id', { id: 'a:b' }],
])('names the invalid %s of a miner', (field, overrides) => {
  const text = serializeDocument(buildRecords({ miners: [buildMiner(overrides)] }));

  const path = `miners[0].${field}`;
  expect(parseDocument(text)).toEqual({ problem: { reason: 'invalid_record', path } });
});

it('names a formatVersion that an editor turned into text', () => {
  const text = TEXT.replace('"formatVersion":1', '"formatVersion":"1"');

  const problem = { reason: 'invalid_record', path: 'formatVersion' };
  expect(parseDocument(text)).toEqual({ problem });
});

it('writes the same text for records in any order', () => {
  const miners = [buildMiner({ id: 'b' }), buildMiner({ id: 'a' })];

  expect(serializeDocument(buildRecords({ miners }))).toBe(
    serializeDocument(buildRecords({ miners: miners.toReversed() })),
  );
});

it('refuses every truncation of a document', () => {
  fc.assert(
    fc.property(
      fc.nat(TEXT.length - 1),
      (length) => 'problem' in parseDocument(TEXT.slice(0, length)),
    ),
  );
});
