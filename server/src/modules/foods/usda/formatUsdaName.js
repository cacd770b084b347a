import { capitalize, uniq, upperFirst } from 'lodash-es';

/** Leading categories that the rest of a description makes redundant: "Fish, salmon". */
const CATEGORY_PATTERN =
  /^(alcoholic beverages?|beverages|candies|cereals( ready-to-eat)?|crustaceans|fish|game meat|leavening agents|melons|mollusks|nuts|seeds|snacks|spices), /i;
/** Leading origins that read better as the last detail. */
const ORIGIN_PATTERN =
  /^(fast food|school lunch|restaurant)s?, (?:(?:chinese|latino|italian|mexican|family style), )?(.+)/i;
const REMARK_PATTERN = /\s*\((includes?|may contain|formerly)[^)]*\)/gi;
const JARGON_PATTERN =
  /^(broilers? or fryers|all (grades|classes|types|areas|(commercial )?varieties)|trimmed to .*|mature seeds|mixed species|variety meats and by-products|composite of .*|year round average|commercially prepared|(dry|moist) heat|domestic(ated)?|imported|fluid|drained|solids and liquids?|ready-to-(serve|eat|drink)|nfs)$/i;
const REPLACEMENTS = [
  [/, \(/g, ' ('],
  [/separable lean only/i, 'lean'],
  [/separable lean and fat/i, 'with fat'],
  [/\bcooked, (?=\w*-?\w+ed\b)/i, ''],
];
const UPPER_CASE_WORD_PATTERN = /\b(Mc)?([A-Z][A-Z']+)(?![a-z])/g;
const ACRONYMS = ['USDA', 'KFC', 'BBQ', 'DHA', 'ARA', 'US'];

function capitalizeBrands(text) {
  return text.replace(UPPER_CASE_WORD_PATTERN, (word, prefix = '', letters) =>
    ACRONYMS.includes(word) ? word : prefix + capitalize(letters),
  );
}

/** Turns "Fish, haddock, cooked, dry heat" into "Haddock, cooked". */
export function formatUsdaName(description) {
  const reorderedText = description
    .replace(REMARK_PATTERN, '')
    .replace(CATEGORY_PATTERN, '')
    .replace(ORIGIN_PATTERN, (_match, origin, rest) => `${rest}, ${origin.toLowerCase()}`);
  const plainText = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    reorderedText,
  );
  const parts = plainText
    .split(',')
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter((part) => part !== '' && !JARGON_PATTERN.test(part));
  return upperFirst(capitalizeBrands(uniq(parts).join(', ')));
}
