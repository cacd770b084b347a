import { difference, maxBy, meanBy } from 'lodash-es';

const MATCH_POINTS = { title: 4, detail: 3.5, keyword: 3 };
const TITLE_COVERAGE_POINTS = 2;
const HEAD_MATCH_POINTS = 1;
const UNMATCHED_DETAIL_PENALTY = 0.15;
const NO_MATCH = { term: null, quality: 0, points: 0 };

function getMatchPoints({ titleTerms, detailTerms }, term) {
  if (titleTerms.includes(term)) return MATCH_POINTS.title;
  return detailTerms.includes(term) ? MATCH_POINTS.detail : MATCH_POINTS.keyword;
}

function findBestMatch(food, alternatives) {
  const matches = alternatives
    .filter(({ term }) => food.allTerms.includes(term))
    .map((match) => ({ ...match, points: getMatchPoints(food, match.term) }));
  return maxBy(matches, ({ quality, points }) => quality * points) ?? NO_MATCH;
}

/**
 * Scores how well `food` answers a query, given the result of `expandWord` for each of its words.
 * The plain food scores highest: the query covers its whole title, including the head noun ("rice"
 * is not a "Rice cake"), and leaves few details unmatched.
 */
export function scoreFood(food, expandedWords) {
  const { headTerms, titleTerms, detailTerms, popularity } = food;
  const matches = expandedWords.map((alternatives) => findBestMatch(food, alternatives));
  const matchedTerms = matches.map(({ term }) => term);
  const countUnmatched = (terms) => difference(terms, matchedTerms).length;
  const getCoverage = (terms) => (terms.length > 0 ? 1 - countUnmatched(terms) / terms.length : 0);

  const points =
    meanBy(matches, 'points') +
    TITLE_COVERAGE_POINTS * getCoverage(titleTerms) +
    HEAD_MATCH_POINTS * getCoverage(headTerms) -
    UNMATCHED_DETAIL_PENALTY * countUnmatched(detailTerms) +
    popularity;
  return meanBy(matches, 'quality') * points;
}
