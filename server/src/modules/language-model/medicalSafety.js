export const MEDICAL_DISCLAIMER =
  "This is not medical advice. It doesn't replace a doctor or physiotherapist.";

const JOINTS = '(knee|elbow|wrist|ankle|hip|neck|joint|throat)s?';
const HEALTH_TERMS = [
  // Pain and injury
  'pain(s|ful|killers?)?|hurt\\w*|(head|back|stomach)?ach(e|es|ed|ing|y)|injur\\w+|sprain\\w*',
  'strain(ed)?|tweaked|torn|tore|fractur\\w+|dislocat\\w+|swollen|swelling|numb(ness)?|tingl\\w+',
  'hernia\\w*|sciatica|\\w+itis|impinge\\w+|concussion|surgery|bleed\\w*|shin splints|pinched',
  `(pulled|broke|twisted) (a muscle|my (?!record|pr|pb|streak|diet)\\w+)|slipped disc`,
  `sore ${JOINTS}|${JOINTS} (is|are|feels?|gets?) (\\w+ )?sore`,
  // Illness
  'ill(ness)?|sick(ness)?|unwell|fever\\w*|flu|covid|a cold(?! (shower|plunge|bath))|cough\\w*',
  'infect\\w+|nause\\w+|vomit\\w*|thr[eo]w(ing)? up|diarrh\\w+|migraines?|dizz\\w+|faint\\w*',
  "light-?headed|(pass|black)(ed|ing)? out|short(ness)? of breath|can'?t breathe|palpitations?",
  'chest (tightness|pressure|(is|feels) tight)|heart (condition|problem|attack)s?|blood pressure',
  'disease|diabet\\w+|asthma|cancer|pregnan\\w+|medications?|anorexi\\w+|bulimi\\w+|disorder',
];
const HEALTH_PATTERN = new RegExp(`\\b(${HEALTH_TERMS.join('|')})\\b`);
const UNRELATED_PHRASE_PATTERN =
  /\b(sick (and tired )?of|(pain|injury)[- ]free|no (pain|injur\w+))\b/g;

/** Whether English `text` mentions pain, injury or illness. Ordinary muscle soreness is not one. */
export function hasHealthConcern(text) {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ');
  return HEALTH_PATTERN.test(normalizedText.replace(UNRELATED_PHRASE_PATTERN, ''));
}
