const splitList = text => text.trim().split(/\s*,\s*/);

export const CLIENT_PREFIXES = splitList(`
  Alder Creek, Ashford, Beacon Hill, Bellweather, Birchwood, Blue Heron,
  Brightwater, Calloway, Cedar Point, Copperline, Crestview, Dunmore, Eastgate,
  Elmhurst, Fairmont, Foxglove, Granite Peak, Halcyon, Ironbridge, Juniper,
  Kestrel, Lakeshore, Larkspur, Marlowe, Northwind, Oakhaven, Pinnacle,
  Quarry Road, Redwood, Riverside, Sagebrush, Silverton, Stonegate, Tidewater,
  Union Square, Vantage, Westbrook, Willow Bend, Yardley, Zephyr`);

export const CLIENT_SUFFIXES = splitList(`
  Logistics, Holdings, Medical Group, Foods, Capital, Construction, Software,
  Properties, Energy, Insurance, Manufacturing, Media, Hospitality`);

export const SURNAMES = splitList(`
  Abbott, Alvarez, Bianchi, Brennan, Castillo, Chen, Delgado, Dubois, Eriksen,
  Farrell, Fujimoto, Gallagher, Goldberg, Haddad, Holloway, Ibarra, Jankowski,
  Kaplan, Kowalski, Lindqvist, Mahoney, Mehta, Nakamura, Novak, Okafor, Ortega,
  Park, Peña, Petrov, Quinlan, Ramirez, Rosenthal, Sandoval, Schneider, Singh,
  Sullivan, Tanaka, Thornton, Underwood, Vasquez, Walsh, Whitfield, Xu, Yates,
  Zimmerman, Lombardi, Prescott`);

export const MATTER_TYPES = splitList(`
  Lease Dispute, Acquisition, Appeal, Arbitration, Asset Purchase, Audit,
  Bankruptcy Claim, Class Action, Contract Review, Coverage Dispute, Easement,
  Employment Claim, Financing, Franchise Agreement, Injunction, Investigation,
  Joint Venture, Licensing, Lien Foreclosure, Mediation, Merger, Noncompete,
  Patent Filing, Product Liability, Refinancing, Restructuring, Settlement,
  Subpoena Response, Supply Agreement, Tax Protest, Trade Secrets, Trademark,
  Warranty Claim, Wage Claim, Zoning Variance, Data Breach, Collections,
  Construction Defect, Shareholder Dispute, Permit Review, Indemnity Claim,
  Severance, Title Dispute`);

export const DEADLINE_TITLES = splitList(`
  Answer due, Opposition to motion, Reply brief, Initial disclosures,
  Expert report, Discovery responses, Notice of appeal, Pretrial statement`);

export const NARRATIVE_ACTIONS = splitList(`
  Reviewed and annotated the, Drafted and circulated the,
  Revised and finalized the, Researched case law for the,
  Conferred with client on the, Analyzed comments on the,
  Prepared an outline of the, Called co-counsel about the`);

export const NARRATIVE_SUBJECTS = splitList(`
  motion for summary judgment, amended commercial lease,
  responses to interrogatories, proposed protective order,
  draft settlement agreement, expert report on damages,
  deposition notice and exhibits, asset purchase agreement,
  opposition to motion to compel, due diligence request list,
  confidential mediation brief, revised privilege log`);

export const NARRATIVE_FOLLOW_UPS = splitList(`
  summarized the open issues and the next steps for,
  sent a detailed status update and recommendations to,
  discussed strategy and the filing schedule with,
  requested missing records and correspondence from,
  scheduled a follow-up conference next week with`);
