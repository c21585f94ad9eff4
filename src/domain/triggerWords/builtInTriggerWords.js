import { RECORD_DEFAULTS } from '../records/recordDefaults';

// Each row is [word, expansion, defaultBillable].
const TEMPLATES = [
  ['tc', 'Telephone conference with client regarding'],
  ['tco', 'Telephone conference with opposing counsel regarding'],
  ['conf', 'Conference with client regarding'],
  ['oconf', 'Office conference regarding'],
  ['em', 'Email correspondence with client regarding'],
  ['emo', 'Email correspondence with opposing counsel regarding'],
  ['ltr', 'Draft letter regarding'],
  ['rev', 'Review and analyze'],
  ['dft', 'Draft and revise'],
  ['res', 'Legal research regarding'],
  ['memo', 'Draft memorandum regarding'],
  ['prep', 'Prepare for'],
  ['att', 'Attend'],
  ['trav', 'Travel to and from'],
  ['depo', 'Prepare for and attend deposition of'],
  ['hrg', 'Prepare for and attend hearing on'],
  ['msj', 'Draft and revise motion for summary judgment'],
  ['mtd', 'Draft and revise motion to dismiss'],
  ['disc', 'Draft responses to written discovery'],
  ['docs', 'Review documents for relevance and privilege'],
  ['neg', 'Negotiate terms of'],
  ['settle', 'Settlement discussions regarding'],
  ['file', 'Finalize, file and serve'],
  ['dd', 'Due diligence review of'],
  ['intv', 'Interview'],
  ['stat', 'Prepare status report on'],
  ['wksp', 'Prepare for and lead workshop on'],
  ['deck', 'Prepare presentation on'],
  ['data', 'Analyze data on'],
  ['admin', 'Administrative work on', false],
  ['bd', 'Business development regarding', false],
  ['cle', 'Attend continuing education program on', false],
];

export const BUILT_IN_TRIGGER_WORDS = TEMPLATES.map(
  ([word, expansion, defaultBillable = null]) => ({
    ...RECORD_DEFAULTS.triggerWords,
    id: `built-in-${word}`,
    word,
    expansion,
    defaultBillable,
    builtIn: true,
  }),
);
