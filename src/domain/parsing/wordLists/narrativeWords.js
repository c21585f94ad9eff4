/** The everyday words of legal and consulting narratives. */
import { createWordSet } from '../phrases';

/** A name after one of these is what the work was done to, as in "revise supplier agreement". */
export const DOCUMENT_VERBS = createWordSet(`
  review reviewed reviewing draft drafted drafting revise revised revising
  prepare prepared preparing analyze analyzed analyzing edit edited editing
  finalize finalized finalizing update updated updating negotiate negotiated
  negotiating discuss discussed discussing read reading summarize summarized
  summarizing
`);

export const IRREGULAR_PAST_FORMS = createWordSet(`
  began brought built caught dealt did drew drove flew found gave got had heard
  held led left made met ran rewrote sat saw sent spoke taught told took went
  wrote
`);

/** Words with which a narrative typically starts, besides the -ed and -ing forms of any verb. */
export const WORK_WORDS = new Set([
  ...DOCUMENT_VERBS,
  ...IRREGULAR_PAST_FORMS,
  ...createWordSet(`
    accept add address adjust advise amend analyse analysis answer appear
    appearance approve argue arrange assemble assess assist attend attendance
    attention attn begin brief build calculate calendar call calls catalog catch
    chase chat check circulate cite clean collect communicate communication
    communications compare compile complete compose conduct conf confer
    conference conferences confirm consider consult consultation contact
    continue coordinate corr correct correspond correspondence create cross deal
    defend deliver depose determine develop digest discussion discussions
    distribute download due e edits efile email emails enter evaluate examine
    exchange execute explain file finish follow followup format forward further
    gather generate handle i identify implement incorporate index initial input
    inquire inspect internal interoffice interview investigate legal letter
    listen locate log look lunch mail make manage mark meet meeting meetings
    memo message modify monitor multiple notify numerous obtain office oral
    organize outline outreach oversee participate participation perform phone
    prep preparation present print proofread provide pull put query question
    quick reach recap receipt receive reconcile redact redline redraft refine
    reformat reply research resolve respond revisions rewrite route run schedule
    search send serve set several short sign speak start status strategize study
    submit summarize supervise supplement sync take talk tc tel telcon telecon
    teleconference telephone telephonic text track transmit travel troubleshoot
    turn upload validate various verify video voicemail we weekly work write
    zoom
  `),
]);

/** These end like a verb form but are usually nouns. */
export const VERB_LIKE_NOUNS = createWordSet(`
  hearing building closing financing refinancing funding zoning rezoning licensing
  holding housing roofing plumbing brewing engineering manufacturing consulting
  marketing banking lending leasing pricing parking trucking shipping mining
  catering landscaping staffing publishing restructuring proceeding offering
  ruling king spring sterling deed limited united red fred
`);

/** One of these is never taken for a name unless it stands where a project is named. */
export const ORDINARY_WORDS = new Set([
  ...WORK_WORDS,
  ...createWordSet(`
    about access account accounting acquisition act action ad additional admin
    administration administrative adoption adversary advice advisory affidavit
    after agency agenda agent agreement all allowance also amended amendment
    american an annual any appeal application appointment appraisal approval
    arbitration are argument article as assessment asset assignment association
    assumption attorney auction audit authority auto avoidance away back bad
    balance ballot bank bankruptcy bar be before benefit best bid bidding big
    bill billing binder board bond book borrower both breach bridge broker
    budget building business but buyer buyout by bylaws call can capital care
    case cash cause center certificate certification chain change chapter charge
    chart charter child citation city civil claim claimant class clause clerk
    client closing code collateral collection comment commercial commission
    committee common community company compensation complaint compliance
    condition confidentiality confirmation conflict consent construction
    consulting contest contract contractor control conversion copy copyright
    corporate cost counsel county court cover coverage credit creditor criminal
    cross cure custody customer daily damages data date day deadline debt debtor
    decision declaration deed default defendant defense demand department
    deposit deposition design development diligence director discharge
    disclosure discovery dismissal dispute dissolution distribution district
    divorce do docket document due duty easement east employee employer
    employment end energy enforcement engagement enterprise entity entry
    environmental equipment equity escrow estate estimate ethics evaluation
    eviction evidence examiner executive exhibit exit expansion expense expert
    extension facility fact fall family farm federal fee few filing final
    finance financial financing finding fire firm first food foreclosure form
    formation foundation fraud free from full fund funding general global good
    governance government grant great green group guaranty guardianship has have
    he health hearing her high him his hold holding home hospital hour house
    housing how if immigration implementation income indemnity industry
    information infringement injunction injury inquiry inspection insurance
    insurer intake integration interest interim international into inventory
    investigation investment investor invoice is issue it item its job joint
    judge judgment labor land landlord last late law lawsuit lease legal lender
    less liability license licensing lien life limited line liquidation list
    litigation loan local log long loss lot low main malpractice management
    manager many market marketing master material matter may me mediation
    medical member memorandum merger migration minute model modification month
    monthly more mortgage most motion much my name national negotiation network
    new next no non north not note notice number objection off offer offering
    officer old omnibus one open operating operation opinion opposition option
    or order other our out over own owner ownership package paper park part
    partner partnership party past patent pay payment payroll pension people per
    permit personal petition phase plaintiff plan planning pleading point policy
    portfolio position post power practice pre preference preliminary premises
    presentation price pricing prior privacy private privilege pro probate
    procedure proceeding process product production professional program project
    proof property proposal protection provider provision public purchase
    quarter quarterly question rate real reason record recovery red refinance
    refinancing refund registration regulatory rejection related relation
    release relief renewal rent reorganization report reporting request
    requirement reserve resolution resource response restructuring result retail
    retainer retention return revenue right risk rule run safety sale same
    school second section secured security seller senior separation series
    service set settlement severance share shareholder she sheet side site slip
    small so software solution some south special staff standard state statement
    stay still stipulation stock store strategy street structure subpoena
    succession such suit summary supplier supply support survey system task tax
    team technology tenant term termination test testimony than that their them
    then there these they third this those time timeline title today too top
    town trade trademark training transaction transcript transfer transition
    treatment trial trust trustee union unit united unsecured up us use
    valuation value vendor venture very view wage waiver warranty was water way
    week well were west what when which white who wide will with witness worker
    year you your zoning
  `),
]);
