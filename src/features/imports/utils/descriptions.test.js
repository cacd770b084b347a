import { applyMappings } from './applyMappings';
import { describeDateRange, describeUndo, listReportNotes } from './descriptions';
import { describeImportError } from './errorMessages';

test('the notes name skipped workouts and split sets', () => {
  expect(listReportNotes({ existingSessionCount: 2, adjustmentCounts: { splitSet: 1 } })).toEqual([
    '2 workouts that you imported before will be skipped.',
    '1 set of more than 100 reps will be split into shorter sets.',
  ]);
});

test('a range of one day is that day', () => {
  expect(describeDateRange({ firstDate: '2026-03-02', lastDate: '2026-03-02' })).toBe('2 Mar 2026');
});

test('an undo says how many edited workouts it kept', () => {
  expect(describeUndo({ removedSessionCount: 3, keptSessionCount: 1 })).toBe(
    '3 workouts removed. 1 edited workout kept.',
  );
});

test('an unreadable file names its first unreadable row', () => {
  const firstUnreadableRow = { line: 2, cause: 'invalid_date', column: 'Date', value: '46083' };

  expect(describeImportError({ code: 'no_workouts', problem: { firstUnreadableRow } })).toBe(
    "This file has no sets that can be read. Line 2: Date “46083” isn't a date.",
  );
});

test("a null mapping replaces the server's match by a new exercise", () => {
  const fileExercises = [{ name: 'Squat', exerciseId: 'back-squat' }];

  const [fileExercise] = applyMappings(fileExercises, [{ name: 'Squat', exerciseId: null }], {
    'back-squat': {},
  });

  expect(fileExercise.exercise).toBeUndefined();
});
