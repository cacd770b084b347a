import { buildBrowseRows } from './buildListRows';

const STAPLE = { id: 'goblet-squat', name: 'Goblet Squat', popularity: 5 };
const CUSTOM_EXERCISE = { id: 'sandbag-squat', name: 'Sandbag Squat', isCustom: true };

function listSectionTitles(exercises, swaps) {
  return buildBrowseRows(exercises, swaps)
    .filter(({ type }) => type === 'header')
    .map(({ title }) => title);
}

test('lists a staple under Popular and under its initial', () => {
  expect(listSectionTitles([STAPLE], [])).toEqual(['Popular', 'G']);
});

test('does not repeat a suggested swap under Popular', () => {
  expect(listSectionTitles([STAPLE], [STAPLE])).toEqual(['Suggested swaps', 'G']);
});

test("does not repeat a suggested swap under the user's own exercises", () => {
  expect(listSectionTitles([CUSTOM_EXERCISE], [CUSTOM_EXERCISE])).toEqual(['Suggested swaps']);
});
