/** The everyday words of legal and consulting narratives. */
import { createWordSet } from '../phrases';

/** A name after one of these is what the work was done to, as in "revise supplier agreement". */
export const DOCUMENT_VERBS = createWordSet(`
  review reviewed reviewing draft drafted drafting revise revised revising
  prepare prepared preparing analyze analyzed analyzing edit edited editing
  finalize finalized finalizing update updated updating negotiate negotiated
  negotiating discuss discussed discussing read reading
`);

/** Words with which a narrative typically starts, besides the -ed and -ing forms of any verb. */
export const WORK_WORDS = new Set([
  ...DOCUMENT_VERBS,
  ...createWordSet(`
    i we address advise amend analyse analysis answer appear appearance arrange
    assemble assess assist attend attendance attention attn began begin brought
    build built calculate calendar call calls catch caught chat check circulate
    collect communicate communication communications compare compile complete
    conduct conf confer conference conferences confirm consider consult
    consultation continue coordinate corr correspond correspondence create cite
    deal dealt determine develop did discussion discussions distribute download
    drew drove e edits email emails evaluate examine exchange explain file finish
    follow followup forward further gather gave got had handle held identify
    implement incorporate initial inspect internal interoffice interview
    investigate led left letter listen locate look lunch made mail make manage mark
    meet meeting meetings memo message met monitor multiple numerous obtain office
    organize outline oversee participate participation perform phone prep
    preparation proofread provide pull put quick ran reach receipt receive
    reconcile redline reply research resolve respond revisions rewrite rewrote run
    sat saw schedule search send sent serve set several short speak spoke start
    status strategize study submit summarize supervise take talk tc teleconference
    telephone telephonic text took travel upload various verify video went work
    write wrote zoom brief legal due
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
    about access account accounting acquisition act action ad additional
    administration administrative admin adoption adversary advice advisory
    affidavit after agency agenda agent agreement all allowance also amended
    amendment american an annual any appeal application appointment appraisal
    approval arbitration are argument article as assessment asset assignment
    association assumption attorney auction audit authority auto avoidance back
    balance ballot bank bankruptcy bar be before benefit bid bidding big bill
    billing binder board bond book borrower breach bridge broker budget building
    business but buyer buyout by bylaws can capital care case cash cause center
    certificate certification chain change chapter charge chart charter child
    citation city civil claim claimant class clause clerk client closing code
    collateral collection comment commercial commission committee common community
    company compensation complaint compliance condition confidentiality
    confirmation conflict consent construction consulting contest contract
    contractor control conversion copy copyright corporate cost counsel county court
    cover coverage credit creditor criminal cure custody customer daily damages data date
    day deadline debt debtor decision declaration deed default defendant defense
    demand department deposit deposition design development diligence director
    discharge disclosure discovery dismissal dispute dissolution distribution
    district divorce do docket document due duty easement east employee employer
    employment end energy enforcement engagement enterprise entity entry
    environmental equipment equity escrow estate estimate ethics evaluation
    eviction evidence examiner executive exhibit exit expansion expense expert
    extension facility fact family farm federal fee filing final finance financial
    financing finding fire firm first food foreclosure form formation foundation
    fraud free from fund funding general global good governance government grant
    great green group guaranty guardianship has have he health hearing her high his
    hold holding home hospital hour house housing how if immigration implementation
    income indemnity industry information infringement injunction injury inquiry
    inspection insurance insurer intake integration interest interim
    international into inventory investigation investment investor invoice is issue
    it item its job joint judge judgment labor land landlord last law lawsuit
    lease legal lender liability license licensing lien life limited line
    liquidation list litigation loan local log long loss main malpractice management
    manager market marketing master material matter may me mediation medical member
    memorandum merger migration minute model modification month monthly more
    mortgage motion my name national negotiation network new next no non north not
    note notice number objection offer offering officer old omnibus one open
    operating operation opinion opposition option or order other our out over owner
    ownership package paper park part partner partnership party patent pay payment
    payroll pension people permit personal petition phase plaintiff plan planning
    pleading point policy portfolio position post power practice pre preference
    preliminary premises presentation price pricing prior privacy private privilege
    pro probate procedure proceeding process product production professional program
    project proof property proposal protection provider provision public purchase
    quarter quarterly question rate real reason record recovery red refinance
    refinancing refund registration regulatory rejection related relation release
    relief renewal rent reorganization report reporting request requirement reserve
    resolution resource response restructuring result retail retainer retention
    return revenue right risk rule safety sale same school second section secured
    security seller senior separation series service settlement severance share
    shareholder she sheet side site small so software solution some south special
    staff standard state statement stay stipulation stock store strategy street
    structure subpoena succession suit summary supplier supply support survey system
    task tax team technology tenant term termination test testimony that their them
    then there these they third this those time timeline title today top town trade
    trademark training transaction transcript transfer transition treatment trial
    trust trustee union unit united unsecured up us use valuation value vendor
    venture view wage waiver warranty was water way week well were west what when
    which white who will with witness worker year you your zoning
  `),
]);
