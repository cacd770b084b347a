import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { parseImportOptions } from '../src/modules/imports/parseImportOptions.js';
import { parseWorkoutFile } from '../src/modules/imports/parsing/parseWorkoutFile.js';
import { parseDurationSec, parseLocalTime } from '../src/modules/imports/parsing/times.js';
import { buildStrongExport, readExport } from './support/workoutExports.js';

function parseFile(content, fields) {
  return parseWorkoutFile(
    Buffer.from(content),
    parseImportOptions({ timeZone: 'UTC', weightUnit: 'kg', ...fields }),
  );
}

async function parseSets(content, fields) {
  const { workouts } = await parseFile(content, fields);
  return workouts.flatMap(({ blocks }) => blocks.flatMap(({ sets }) => sets));
}

test.each([
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['CRLF line endings', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['CR line endings', (text) => text.replace(/\r?\n/g, '\r')],
  ['decimal commas', (text) => text.replaceAll('.', ',').replaceAll('"', '')],
  ['units in its cells', (text) => text.replaceAll('92.5', '92.5 kg').replace('2000.0', '2 km')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['full-width digits', (text) => text.replace('92.5', '９２．５')],
  ['tabs', (text) => text.replaceAll(';', '\t')],
  ['blank rows', (text) => text.replaceAll('\n', '\n;;;\n\n')],
  ['an upper-case header', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
  ['a title above the header', (text) => `My training, 2026\n\n${text}`],
])('a file with %s gives the same result', async (_name, changeText) => {
  const text = readExport('strong-semicolon');

  expect(await parseFile(changeText(text))).toEqual(await parseFile(text));
});

test.each([
  ["Date,Nom de l'exercice,Ordre de la série,Poids,Réps", 100],
  ['Date,Exercise Name,Set Order,kg,Reps', 100],
  ['Date,Exercise Name,Set Order,Weight (lbs),Reps', 45.3592],
])('reads the header %s', async (header, weightKg) => {
  expect(await parseSets(`${header}\n2026-03-02 18:05:00,Squat,0,100,5`)).toMatchObject([
    { weightKg, reps: 5 },
  ]);
});

describe('sets', () => {
  test("a row's unit overrides the request's, which fills a blank one", async () => {
    const text = buildStrongExport({ 'Weight Unit': 'kg' }, { 'Weight Unit': '' });

    expect(await parseSets(text, { weightUnit: 'lb' })).toMatchObject([
      { weightKg: 100 },
      { weightKg: 45.3592 },
    ]);
  });

  test('a distance without a unit is in miles when weights are in pounds', async () => {
    expect(await parseSets(buildStrongExport({ Distance: 2 }), { weightUnit: 'lb' })).toMatchObject(
      [{ distanceM: 3218.688 }],
    );
  });

  test('another spelling of a title or an exercise does not split the workout', async () => {
    const text = buildStrongExport(
      {},
      { 'Workout Name': 'LOWER A.', 'Exercise Name': 'squat  (barbell)' },
    );

    expect((await parseFile(text)).workouts).toMatchObject([
      { title: 'Lower A', blocks: [{ name: 'Squat (Barbell)', sets: [{}, {}] }] },
    ]);
  });

  test('identical rows are distinct sets', async () => {
    expect(await parseSets(buildStrongExport({}, {}))).toHaveLength(2);
  });

  test('a rest-timer row in any language is not a set', async () => {
    const text = buildStrongExport(
      {},
      { 'Set Order': 'Minuteur de repos', Weight: 0, Reps: 0, Seconds: 90 },
    );

    expect(await parseSets(text)).toHaveLength(1);
  });

  test("a note row goes to the exercise's first set", async () => {
    const text = buildStrongExport(
      { 'Set Order': 'Note', Weight: '', Reps: '', Notes: 'Belt' },
      {},
      {},
    );

    expect(await parseSets(text)).toMatchObject([{ notes: 'Belt' }, { notes: '' }]);
  });

  test.each([
    [{ Reps: 100 }, []],
    [{ Reps: 101 }, ['splitSet']],
    [{ RPE: 5.5 }, ['droppedRpe']],
    [{ 'Set Order': 'X' }, ['unknownSetType']],
    [{ Duration: 'long' }, ['droppedDuration']],
    [{ Notes: 'x'.repeat(2001) }, ['truncatedText']],
  ])('reports the adjustments of row %#', async (cells, adjustments) => {
    expect((await parseFile(buildStrongExport(cells))).workouts).toMatchObject([{ adjustments }]);
  });

  test.each([
    [2, [2, 1]],
    [1, [1, 1, 1]],
  ])('an exercise that returns at set %d gives blocks of %j sets', async (setNumber, setCounts) => {
    const text = buildStrongExport({}, { 'Exercise Name': 'Deadlift' }, { 'Set Order': setNumber });

    const { workouts } = await parseFile(text);

    expect(workouts[0].blocks.map(({ sets }) => sets.length)).toEqual(setCounts);
  });
});

describe('unreadable rows', () => {
  test.each([
    ['Weight', 'heavy', 'invalid_number'],
    ['Weight', '500.5', 'out_of_range'],
    ['Weight', '2 plates', 'unknown_unit'],
    ['Reps', '5.5', 'invalid_number'],
    ['Seconds', '1.200', 'ambiguous_number'],
    ['Date', '2026-02-31 10:00:00', 'invalid_date'],
    ['Exercise Name', '', 'missing_value'],
  ])('%s "%s" is reported as %s', async (column, value, cause) => {
    const { unreadableRows } = await parseFile(buildStrongExport({}, { [column]: value }));

    expect(unreadableRows).toEqual([{ line: 3, cause, column, value }]);
  });

  test('an unquoted decimal comma is not read as two cells', async () => {
    const { unreadableRows } = await parseFile(
      buildStrongExport({}, { Weight: 92.5 }).replace('92.5', '92,5'),
    );

    expect(unreadableRows).toEqual([{ line: 3, cause: 'malformed_row' }]);
  });

  test('line numbers count line breaks inside cells, across chunks', async () => {
    const text = buildStrongExport(...times(900, () => ({ Notes: 'one\r\ntwo' })), { Reps: 'x' });

    expect((await parseFile(text)).unreadableRows).toMatchObject([{ line: 1802 }]);
  });
});

describe('times', () => {
  test.each([
    '2026-04-30T19:37',
    '30 Abr 2026, 19:37',
    '30 de abr. de 2026, 19:37',
    'Apr 30, 2026, 7:37 PM',
    '30.04.26 19:37',
    '4/30/2026 19:37',
  ])('reads %s', (text) => {
    expect(parseLocalTime(text, 'month_first')).toBe('2026-04-30T19:37:00');
  });

  test.each([
    ['0s', 0],
    ['44h 57m', 161820],
    ['1h 13min', 4380],
    ['3900', 3900],
    ['1:05:00', 3900],
  ])('%s lasts %d seconds', (text, durationSec) => {
    expect(parseDurationSec(text)).toBe(durationSec);
  });

  test('one unambiguous date settles the order of the others', async () => {
    const text = buildStrongExport({ Date: '03/02/2026 18:05' }, { Date: '03/14/2026 18:05' });

    expect((await parseFile(text)).workouts[0].date).toBe('2026-03-02');
  });

  test('dateOrder settles an ambiguous file', async () => {
    const { workouts } = await parseFile(buildStrongExport({ Date: '03/02/2026 18:05' }), {
      dateOrder: 'day_first',
    });

    expect(workouts[0].date).toBe('2026-02-03');
  });
});

test.each([
  ['ambiguous_date_order', buildStrongExport({ Date: '03/02/2026 18:05', Weight: 0 })],
  ['weight_unit_required', buildStrongExport({})],
  ['no_workouts', buildStrongExport({ Date: '46083.75' })],
  ['unknown_format', 'date,weight_kg\n2026-03-02,80'],
  ['unknown_format', ''],
  ['invalid_encoding', Buffer.from(readExport('strong-german'), 'latin1')],
])('refuses a file as %s', async (code, content) => {
  await expect(parseFile(content, { weightUnit: undefined })).rejects.toMatchObject({
    status: 422,
    code,
  });
});
