/** The words that tie a duration, name, date or billable status to the sentence. */
import { createPhraseSet, createWordSet } from '../phrases';

const SUBJECT = 'i|we|ive|weve|i_have|i_had|we_have';
const OBJECT =
  'it|that|this|that_one|this_one|all_that|all_of_that|all_of_it|it_all|the_time|that_time|this_time|my_time|time|this_entry';
const STATEMENT =
  'thats|its|that_is|this_is|it_is|that_was|this_was|it_was|which_is|which_was|that_ones|this_ones|that_one_is|this_one_is|that_one_was|this_one_was|all_of_that_was|all_of_that_is|all_of_it_was';
const BILLING_VERB =
  'bill|charge|log|put|put_down|record|book|enter|add|post|file|assign|allocate|attribute|apply|code|track|mark|tag|chalk|stick|throw|drop';
const GREETING = '[ok|okay|so|alright]';
const BILLED = 'billed|charged|logged|booked|recorded|allocated|filed';

/**
 * A run of these words between two fields, or between a field and the start or
 * end of a clause, says nothing about the work.
 */
export const CONNECTOR_WORDS = createWordSet(`
  i im id ill ive we weve me us my our you it its itll that thats thatll this
  which ones all
  is was were be been being am are have had has did do should would will can could
  need needs want wanna gonna going go goes went gets get got give let lets make
  the a an and then also plus so but as of on onto to for in into at under against
  toward towards re regarding concerning regard regards respect reference related
  relating pertaining up down out ahead
  spent spend spending took take takes taking lasted lasting ran came comes come
  worked work working did done put putting log logged logging bill billed charge
  charged record recorded book booked enter entered add added post mark marked
  flag tag set assign allocate apply code track clock clocked chalk stick throw
  capture create jot belongs belong falls count
  time entry duration total totaling altogether overall whole thing worth
  matter case file project client account number name behalf date dated
  about around roughly approximately approx maybe probably like just only almost
  nearly another additional more say think guess reckon believe
  please thanks thank ok okay alright right well yeah yes hey oh now anyway
  basically again there here heres though forgot some
`);

/** Connector words with which a narrative can also start. */
export const NARRATIVE_CONNECTOR_WORDS = createWordSet(
  'file record log mark work post time client case re',
);

/** These start a clause even when the recognizer writes no comma before them. */
export const CLAUSE_STARTERS = createWordSet(
  'i ive id im lets please thats okay ok',
);

/** These announce an entry, but only as its first words. */
export const ENTRY_OPENINGS = createPhraseSet([
  `${GREETING} [a] quick|new entry|one|note`,
  `${GREETING} [heres|here_is|got|i_got|ive_got|i_have] one [more] for|on`,
  `${GREETING} [make_a|a] note for|on`,
  `${GREETING} back|over|still on|to`,
  `${GREETING} next|first up`,
  `${GREETING} [please] log|record|enter|add|note this|the_following`,
  'remind me to',
]);

export const APPROXIMATORS = createPhraseSet([
  'about|around|roughly|approximately|approx|maybe|probably|perhaps|like|say',
  'just|only|almost|nearly|exactly|another|easily|figure_about',
  '[just|a_little|a_bit|slightly] over|under',
  'a good|solid|full|further|quick',
  'an additional|extra',
  '[a] [grand] total of',
  'close to',
  'all told|in|together',
  'in all|total',
  'altogether|overall',
  'at least|most',
  'no|not more than',
  '[somewhere] in the neighborhood|region|ballpark|range of',
  'all of',
  'something|somewhere like|around',
  'i think|guess|reckon|believe',
  'id|lets|i_would say',
  '[lets] call it|that',
]);

/** These state time worked, whatever surrounds them. */
export const DURATION_LEAD_INS = createPhraseSet([
  `[${SUBJECT}] [just|also|only|probably] spent [the_last|the_past]`,
  `${SUBJECT} spend`,
  `${SUBJECT} [just|also] worked|put_in|billed|logged|clocked|did [for]`,
  'spending|taking|lasting|totaling|totalling|totaled',
  `[${SUBJECT}|it|that] ended_up|wound_up spending|taking|being [me]`,
  '[i|it|that] must_have|mustve spent|taken|been [me]',
  `${SUBJECT} burned|devoted|dedicated`,
  'came|comes [out] to',
  '[it|that|which] adds|added up to',
  '[it|that|this|which|it_all|that_all|all_that|all_of_that|all_of_it|the_whole_thing|whole_thing|that_one] [only|probably] took|lasted [me|us]',
  'it|that|this|which ran|ate|ate_up|used|used_up|took_up|came_to|comes_to|came_out_to|takes',
  `${STATEMENT}|thatll_be|that_will_be|that_would_be|that_should_be`,
  'total_time|time_spent|time_taken|elapsed_time|time_elapsed|my_time|total_time_spent|duration [is|was|of]',
  'i|we was|were at|on it|that|this for',
  'id|i_would put it|that at',
  'lets|id|i figure',
  '[the] time|total is|was',
  'put me|it|that|this [down] for|as|at',
  `bill|log|record|book|enter|mark ${OBJECT} [down] [as|at|for]`,
  'put down|in',
  'chalk up',
  '[lets] make it|that',
  `[${SUBJECT}] just finished|wrapped_up|did`,
  'give me',
]);

/** These introduce a duration only at the start of a phrase; "revise figure" ends a narrative. */
export const DURATION_LABELS = createPhraseSet([
  'figure|length|needed|used|finished|note',
]);

/** Before a duration these are commands; in "privilege log" and "the bill" they are nouns. */
export const DURATION_COMMANDS = createPhraseSet([
  `[please|lets|can_you|could_you|go_ahead_and|i_need_to|i_want_to] ${BILLING_VERB}`,
]);

export const WORDS_BEFORE_COMMAND_NOUN = createWordSet(`
  privilege call activity error change work issues medical court public appellate
  tax utility legal final monthly proposed eeoc criminal late service case client
  closing minute bankruptcy risk issue decision action defect audit exception access search
 contact communication correspondence document redaction phone time comment request
 property personnel hospital water evidentiary administrative
 and of
`);

export const DURATION_TRAILERS = createPhraseSet([
  '[in] total',
  'in all',
  'all told|in|together',
  'altogether|overall|spent|ish|tops|flat|exactly|roughly|approximately',
  'or so|thereabouts',
  'give or take',
  'more or less',
  'i think|guess|reckon|believe',
  'id say',
  '[worth] of [my] time',
  'worth',
  'at most|least',
  '[from] start to finish',
  'should cover|do it',
  'is what it took',
  'for|on that|this|it|that_one|this_one',
]);

/** These assign the entry to the project that follows, whatever surrounds them. */
export const PROJECT_LEAD_INS = createPhraseSet([
  `${BILLING_VERB} ${OBJECT} [down|up|all] to|on|under|against|for|in`,
  'bill|charge|log|book to|under|against',
  `bill|charge|tag ${OBJECT}`,
  'and bill|charge|invoice',
  `it|that|this|that_one|this_one [to_be|should_be|can_be|gets|is|was] ${BILLED} to|under|against`,
  'chargeable to|under|against',
  `${STATEMENT} [all|also] for|on|under|in|to`,
  '[it|that|this|which|that_one|this_one|all_of_that|the_time|time|same] [all] goes|should_go|can_go|belongs|relates to|on|under|against|in|with',
  'all for|on',
  'thats|that_ones|this_ones|that_one_is|this_one_is|that_one_was|this_one_was|that_was|this_was|this_is|which_is [all]',
  'on behalf of',
  '[the] client|matter|project is|was',
]);

/** These name the project only when a field or a pause follows it. */
export const PROJECT_PREPOSITIONS = createPhraseSet([
  'on|for|in|under',
  'in connection with',
  `[to_be|should_be] ${BILLED} to|under|against`,
]);

/** These give the topic of the work, and name the project only before "matter". */
export const TOPIC_PREPOSITIONS = createPhraseSet([
  're|regarding|concerning',
  'related|relating|pertaining to',
  'with|in respect|regard|regards|reference|relation to',
  '[as] part of',
]);

/** These assign the entry only at the start of a phrase; "review invoice" ends a narrative. */
export const PROJECT_COMMANDS = createPhraseSet([
  'use|invoice',
  'send it|that|this to',
  '[its|thats|as] part of',
]);

export const WORK_LEAD_INS = createPhraseSet([
  `${SUBJECT} worked|was_working|did_some_work`,
  'while working',
]);

export const POLITE_LEAD_INS = createPhraseSet([
  'please|lets|just|so|can_you|could_you|you_can|go_ahead_and|i_think',
]);

export const NAME_ARTICLES = createPhraseSet(['the|our|my|their|that']);

/** A noun that announces a name or matter number. */
export const NAME_LABELS = createPhraseSet([
  'matter|file|case|project|client [number|no|name]',
  'matter|case of',
]);

/** A noun after a name, as in "the Smith matter". */
export const MATTER_NOUNS = createWordSet(
  'matter case file project account deal engagement',
);

/** After "case" or "project", one of these makes a compound that starts the narrative. */
export const COMPOUND_NOUNS = createWordSet(`
  law management administration status strategy updates plan planning team
  timeline schedule budget calendar assessment evaluation kickoff closing with
`);

/** Before one of these, "file" is the verb that starts the narrative. */
export const WORDS_AFTER_FILE_VERB = createWordSet(`
  a an the and our same amended revised proposed joint monthly
  motion motions notice notices complaint answer petition brief reply response
  objection opposition application affidavit declaration certificate stipulation
  proof claim appeal appearance order report statement schedules exhibits lien
`);

/** What can stand between a client and its project, in either order. */
export const NAME_LINKS = createPhraseSet([
  '[matter|case|file] [on|for|in|of|re|regarding|under|v|dash|slash] [the|their|his|her|its] [client|matter|file|project] [number|is]',
]);

export const DATE_LEAD_INS = createPhraseSet([
  `${STATEMENT} [all|done|back] [for|from|on]`,
  `${SUBJECT} did ${OBJECT} [on]`,
  `${BILLING_VERB}|date|backdate ${OBJECT} [down] [for|on|to|under|as]`,
  'work date [is|was]',
]);

export const BILLABLE_LEAD_INS = createPhraseSet([
  `mark|make|flag|tag|log|put|set|record|enter|code|keep|treat|call|book ${OBJECT} [down] [as|to]`,
  'mark|marked|flag|flagged [as]',
  `${STATEMENT} [all] [a|going_to_be]`,
  `${OBJECT} should|will be [marked]`,
  'all',
]);

/** Dropped from the end of a narrative when only fields follow. */
export const CONJUNCTIONS = createPhraseSet(['and|but|so [then]', 'then']);

export const GREETINGS = createPhraseSet([
  'ok|okay|so|alright|all_right|yeah|hey|also|and|then',
]);

export const SIGN_OFFS = createPhraseSet([
  'please|thanks|thank_you|thats_it|thats_all|end_of_entry',
  'thats it|all thanks|thank_you',
]);

/** Dropped from the start of a narrative when fields precede it. */
export const NARRATIVE_LEAD_INS = createPhraseSet([
  'for|on|of|and|doing',
  '[the] narrative|description is',
  'what i did was',
  'the work|task was',
  '[with] [the] narrative|description',
  'with the|a note',
  'work done|performed',
  'it|that|this|which was',
]);

/** These begin a narrative although they start with a connector. */
export const NARRATIVE_OPENINGS = createPhraseSet([
  'on [the|a] phone|call|calls|zoom|site|hold|conference_call|video_call',
  'of counsel',
]);

/** These introduce the narrative only before a pause or a verb; "note to file" and "task list" are narratives. */
export const NARRATIVE_LABELS = createPhraseSet([
  'note|notes|details|task|activity|to',
]);

export const ENTRY_SEPARATORS = createPhraseSet([
  '[and] [then] [the|a] next|new|another|separate [time] entry [is]',
  '[and] [then] [the] second|third|fourth [time] entry [is]',
  '[and] one more entry',
]);

/** These start another entry only when a second duration follows. */
export const SEQUENCE_MARKERS = createPhraseSet([
  '[and] then|also|next|later|afterwards|afterward|separately|finally|lastly|plus',
  '[and] [then] after that',
  '[and] then also|later',
  '[and] next one|up|item|matter',
  '[oh] and also|then',
  'followed by',
  'as well as',
  'in addition',
]);
