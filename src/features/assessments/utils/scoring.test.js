import fc from 'fast-check';
import { buildAnswers } from '../../../../test/wellnessFactories';
import { listComparableAssessments, listScoreRows } from './comparison';
import { QUESTIONNAIRES } from './questionnaires';
import { getPriority } from './questionnaires/holisticLifestyle';
import { classifyConstitution } from './questionnaires/tcmConstitution';

function scoreAnswers(type, defaultAnswer, overrides) {
  return QUESTIONNAIRES[type].scoreAnswers(
    buildAnswers(QUESTIONNAIRES[type], defaultAnswer, overrides),
  );
}

/** Scores answers that choose each key of `counts` that many times. */
function scoreChoices(type, counts) {
  const choices = Object.entries(counts).flatMap(([choice, count]) => Array(count).fill(choice));
  const pairs = QUESTIONNAIRES[type].questions.map(({ id }, index) => [id, choices[index]]);
  return QUESTIONNAIRES[type].scoreAnswers(Object.fromEntries(pairs));
}

describe.each([
  ['intake', 20],
  ['hlc', 28],
  ['metabolic', 15],
  ['dosha', 21],
  ['tcm', 36],
])('the %s questionnaire', (type, questionCount) => {
  const questionnaire = QUESTIONNAIRES[type];

  test(`has ${questionCount} distinct question ids`, () => {
    expect(new Set(questionnaire.questions.map(({ id }) => id)).size).toBe(questionCount);
  });

  test('describes and charts any answers', () => {
    const anyAnswers = fc.record(
      Object.fromEntries(
        questionnaire.questions.map(({ id, options }) => [
          id,
          fc.constantFrom(...options.map(({ value }) => value)),
        ]),
      ),
    );

    fc.assert(
      fc.property(anyAnswers, (answers) => {
        const result = questionnaire.scoreAnswers(answers);
        const { title, explanation, suggestions } = questionnaire.describeResult(result);
        const rows = listScoreRows(questionnaire, result);

        expect([title, explanation, ...suggestions].every(Boolean)).toBe(true);
        expect(rows.every(({ score, maxScore }) => score >= 0 && score <= maxScore)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('intake', () => {
  test('no yes answer means ready', () => {
    expect(scoreAnswers('intake', false).outcome).toBe('ready');
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'warning symptom %d alone sends an active person to a doctor',
    (number) => {
      expect(
        scoreAnswers('intake', false, { isActive: true, [`symptoms${number}`]: true }).outcome,
      ).toBe('see_doctor');
    },
  );

  test('a warning symptom overrides a known disease', () => {
    expect(scoreAnswers('intake', false, { symptoms1: true, disease1: true }).outcome).toBe(
      'see_doctor',
    );
  });

  test.each([1, 2, 3])('disease %d needs clearance first when inactive', (number) => {
    expect(scoreAnswers('intake', false, { [`disease${number}`]: true }).outcome).toBe(
      'clearance_first',
    );
  });

  test.each([1, 2, 3])('disease %d needs clearance for vigorous work when active', (number) => {
    expect(
      scoreAnswers('intake', false, { isActive: true, [`disease${number}`]: true }).outcome,
    ).toBe('clearance_for_vigorous');
  });

  test.each(['bloodPressure', 'medication', 'injuries', 'pregnancy', 'history'])(
    '%s adds a precaution without clearance',
    (scaleKey) => {
      expect(scoreAnswers('intake', false, { [`${scaleKey}1`]: true })).toMatchObject({
        outcome: 'ready_with_precautions',
        leadingKeys: [scaleKey],
      });
    },
  );
});

describe('holistic life coaching', () => {
  test.each([
    [1, 0],
    [3, 50],
    [5, 100],
  ])('answers of %d score %d percent', (answer, expectedPercent) => {
    expect(scoreAnswers('hlc', answer).scores.sleep).toBe(expectedPercent);
  });

  test.each([
    [34.9, 'low'],
    [35, 'moderate'],
    [59.9, 'moderate'],
    [60, 'high'],
  ])('%d percent has a %s priority', (percent, expectedPriority) => {
    expect(getPriority(percent)).toBe(expectedPriority);
  });

  test('lists the areas above a low priority, highest first', () => {
    const answers = { food1: 5, food2: 3, sleep1: 5, sleep2: 5, stress1: 5, stress2: 2 };

    expect(scoreAnswers('hlc', 1, answers).leadingKeys).toEqual(['sleep', 'food']);
  });
});

test.each([
  [{ protein: 8, carb: 5, mixed: 2 }, 'protein'],
  [{ protein: 7, carb: 5, mixed: 3 }, 'mixed'],
  [{ protein: 5, carb: 8, mixed: 2 }, 'carb'],
  [{ protein: 5, carb: 7, mixed: 3 }, 'mixed'],
  [{ protein: 9, carb: 0, mixed: 6 }, 'protein'],
  [{ protein: 8, carb: 1, mixed: 6 }, 'mixed'],
])('the metabolic answers %j give the %s type', (counts, expectedOutcome) => {
  expect(scoreChoices('metabolic', counts).outcome).toBe(expectedOutcome);
});

describe('dosha', () => {
  test.each([
    [{ vata: 9, pitta: 6, kapha: 6 }, 'single', ['vata']],
    [{ vata: 7, pitta: 9, kapha: 5 }, 'dual', ['pitta', 'vata']],
    [{ vata: 8, pitta: 8, kapha: 5 }, 'dual', ['vata', 'pitta']],
    [{ vata: 6, pitta: 7, kapha: 8 }, 'balanced', ['kapha', 'pitta', 'vata']],
  ])('%j is %s', (counts, outcome, leadingKeys) => {
    expect(scoreChoices('dosha', counts)).toMatchObject({ outcome, leadingKeys });
  });

  test('scores each share as a percentage', () => {
    expect(scoreChoices('dosha', { vata: 14, pitta: 7 }).scores).toEqual({
      vata: 67,
      pitta: 33,
      kapha: 0,
    });
  });
});

describe('TCM constitution', () => {
  test('scores a type as (sum − n) / 4n × 100', () => {
    expect(scoreAnswers('tcm', 2, { dampHeat1: 5 }).scores.dampHeat).toBe(43.75);
  });

  test.each([
    [60, 29.9, 'balanced'],
    [60, 30, 'mostly_balanced'],
    [60, 39.9, 'mostly_balanced'],
    [100, 40, 'unbalanced'],
    [59.9, 29.9, 'inconclusive'],
    [59.9, 30, 'tendency'],
    [59.9, 39.9, 'tendency'],
  ])('a balanced score of %d beside another of %d is %s', (balanced, dampHeat, expectedOutcome) => {
    expect(classifyConstitution({ balanced, dampHeat }).outcome).toBe(expectedOutcome);
  });

  test('lists every type that applies, highest first', () => {
    const scores = { balanced: 50, dampHeat: 40, sensitive: 75, bloodStasis: 35 };

    expect(classifyConstitution(scores).leadingKeys).toEqual(['sensitive', 'dampHeat']);
  });
});

test('only results of the same questionnaire version are comparable', () => {
  const assessments = [
    { id: 'latest', version: 2 },
    { id: 'earlier', version: 2 },
    { id: 'first', version: 1 },
  ];

  expect(listComparableAssessments(assessments[0], assessments)).toEqual([
    { id: 'earlier', version: 2 },
  ]);
});
