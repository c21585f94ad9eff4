import { parseSpokenDraft } from '../../../../../test/parseEntries';

function createWorkspace(...projectNames) {
  return {
    clients: [{ id: 'client', name: 'First Meridian Bank' }],
    projects: projectNames.map(name => ({
      id: name,
      clientId: 'client',
      name,
    })),
  };
}

test.each([
  ['the recall', 'project-recall'],
  ['the class action', 'project-wage'],
  ['the dog bite', 'project-smith-jones'],
  ['Harbor trademark', 'project-harbor-trademark'],
  ["Harbor Co's lease dispute", 'project-lease'],
  ["Okafor's audit", 'project-customs'],
  ['the estate of Smith', 'project-smith-estate'],
  ['the S E C inquiry', 'project-sec'],
  ['H one B petition', 'project-visa'],
  ['matter ten forty two', 'project-lease'],
  ['matter seven thousand eight', 'project-lien'],
  ['matter A F two oh four', 'project-water'],
  ['matter 204', 'project-water'],
  ['twenty twenty six dash zero one seven', 'project-smith-jones'],
])('matches "%s"', (name, projectId) => {
  expect(parseSpokenDraft(`2 hours on ${name} drafted notice`)).toMatchObject({
    projectId,
    narrative: 'drafted notice',
  });
});

test.each([
  ['Kowalchik guarantee', 'Kowalczyk Guaranty'],
  ['Everhart workout', 'Eberhardt Workout'],
  ['condo conversation', 'Condo Conversion'],
  ['call away merger', 'Calloway Merger'],
])('matches the misheard "%s" and offers it as an alias', (heardName, name) => {
  expect(
    parseSpokenDraft(
      `2 hours on the ${heardName} drafted notice`,
      createWorkspace(name, 'Other'),
    ),
  ).toMatchObject({
    projectId: name,
    unmatchedName: heardName,
    uncertainFields: ['project'],
  });
});

test.each([
  ['the Culpeper estate', 'Estate of Culpepper'],
  ['series bee financing', 'Series B Financing'],
  ['Quinonez versus Harlem County', 'Quiñones v. Harlan County'],
])('matches "%s" to %s', (heardName, name) => {
  expect(
    parseSpokenDraft(`2 hours on ${heardName}`, createWorkspace(name, 'Other'))
      .projectId,
  ).toBe(name);
});

test.each([
  ['prepare for deposition of Det. Kowalczyk', 'Kowalczyk Guaranty'],
  ["prepare for today's hearing", 'Due Process Hearing'],
  ['read the messages she dropped off', 'Optics Spin-Off'],
  ['please review the motion', 'Lease Rejection'],
])('does not match "%s" to %s', (narrative, name) => {
  expect(
    parseSpokenDraft(`${narrative} 2 hours`, createWorkspace(name, 'Other'))
      .projectId,
  ).toBeNull();
});

test('does not take "be" for a correction to "Series B"', () => {
  expect(
    parseSpokenDraft(
      '2 hours on the will contest client call that should be no charge',
      createWorkspace('Will Contest', 'Series B Financing'),
    ).projectId,
  ).toBe('Will Contest');
});

test('corrects only the client of a project', () => {
  expect(
    parseSpokenDraft(
      'one hour on the trademark renewal for Harbor Co no sorry for Northgate',
    ).projectId,
  ).toBe('project-northgate-trademark');
});

test.each(['Subchapter V', 'subchapter five'])(
  'matches a final numeral in "%s"',
  name => {
    expect(
      parseSpokenDraft(
        `Dunleavy ${name} drafted plan`,
        createWorkspace('Dunleavy Subchapter V'),
      ),
    ).toMatchObject({
      projectId: 'Dunleavy Subchapter V',
      narrative: 'drafted plan',
    });
  },
);

test('combines a client and a project that are said apart', () => {
  expect(
    parseSpokenDraft(
      'For Northgate, 2 hours on the trademark renewal, filed it',
    ),
  ).toMatchObject({
    projectId: 'project-northgate-trademark',
    narrative: 'filed it',
  });
});

test.each([
  'prepare notice of appeal',
  'call with K. Smith',
  'case administration',
  'review docket no. 1042',
  'research supplier agreement remedies',
  'research whether fees can be billed to the trust',
])('takes no project from the narrative "%s"', narrative => {
  expect(parseSpokenDraft(`${narrative} 1 hour`)).toMatchObject({
    projectId: null,
    narrative,
  });
});

test.each([
  'reviewed the supplier agreement',
  'email to Harbor Co re invoice',
  'analyze claims 114 and 1042',
  'case administration',
])('prefers the named project to a name in "%s"', narrative => {
  expect(
    parseSpokenDraft(`${narrative} for the product recall 1 hour`),
  ).toMatchObject({
    projectId: 'project-recall',
    narrative,
  });
});

test.each([
  '2 hours on indemnity research for the lease dispute',
  'worked on indemnity rider for the lease dispute 2 hours',
])('does not take the rare word in "%s" for an unknown name', transcript => {
  expect(parseSpokenDraft(transcript).projectId).toBe('project-lease');
});

test('selects a project inside the narrative without removing it', () => {
  expect(
    parseSpokenDraft('reviewed the supplier agreement 2 hours'),
  ).toMatchObject({
    projectId: 'project-supplier',
    narrative: 'reviewed the supplier agreement',
    uncertainFields: ['project'],
  });
});

test.each([
  ['2 hours on the Johnson estate drafted notice', 'Johnson estate'],
  ['2 hours on Smith versus Brown drafted notice', 'Smith versus Brown'],
  ["2 hours for O'Connor Farms drafted notice", "O'Connor Farms"],
  ['2 hours on the patent application drafted claims', 'patent application'],
  [
    'Tillman supplier agreement 2 hours drafted notice',
    'Tillman supplier agreement',
  ],
  ['drafted notice for the Vandermeer matter 2 hours', 'Vandermeer'],
  ['2 hours on the Tillman matter reviewed supplier agreement', 'Tillman'],
  ['2 hours on Whitfield, research for the patent case', 'Whitfield'],
  ['matter 9999 2 hours call about the lease dispute', '9999'],
])('reports the unknown name in "%s"', (transcript, unmatchedName) => {
  expect(parseSpokenDraft(transcript)).toMatchObject({
    projectId: null,
    unmatchedName,
  });
});

test.each([
  ['Cafe Lumiere pension withdrawal', 'client-lumiere'],
  ["O'Connell boundary survey", 'client-oconnell'],
  ['Okafor lease dispute', 'client-okafor'],
])(
  'sets only the client when "%s" is none of its open projects',
  (name, clientId) => {
    expect(
      parseSpokenDraft(`${name} one hour reviewed the demand`),
    ).toMatchObject({
      projectId: null,
      clientId,
    });
  },
);

test.each([
  '2 hours on the Vandermeer matter, drafted notice',
  'drafted notice for the Vandermeer matter 2 hours',
  'Vandermeer, 2 hours, drafted notice',
])('also gives the narrative without the unknown name of "%s"', transcript => {
  expect(parseSpokenDraft(transcript).narrativeWithoutName).toBe(
    'drafted notice',
  );
});

test('is certain of a unique word between the duration and the narrative', () => {
  expect(parseSpokenDraft('point four Bluebird call')).toMatchObject({
    projectId: 'project-bluebird',
    uncertainFields: [],
  });
});

test('keeps the topic of a message from a client in the narrative', () => {
  const narrative = 'reviewed email from Harbor Co regarding lease dispute';

  expect(parseSpokenDraft(`point two ${narrative}`).narrative).toBe(narrative);
});

test.each([
  [
    'on the lease dispute file general correspondence',
    'general correspondence',
  ],
  ['on the lease dispute file notice of appeal', 'file notice of appeal'],
])('tells the noun "file" from the verb in "%s"', (words, narrative) => {
  expect(parseSpokenDraft(`2 hours ${words}`).narrative).toBe(narrative);
});

test('does not take the first narrative word as part of a name', () => {
  expect(
    parseSpokenDraft('2 hours for RKM review of source code'),
  ).toMatchObject({
    projectId: null,
    narrative: 'review of source code',
  });
});

test('offers the projects of an ambiguous name, and no alias', () => {
  expect(
    parseSpokenDraft('point three on the trademark renewal'),
  ).toMatchObject({
    candidateProjectIds: [
      'project-harbor-trademark',
      'project-northgate-trademark',
    ],
    unmatchedName: null,
  });
});

test('leaves a near tie between misheard names empty', () => {
  expect(
    parseSpokenDraft(
      '2 hours on the Hanson estate',
      createWorkspace('Hansen Estate', 'Henson Estate'),
    ),
  ).toMatchObject({
    projectId: null,
    candidateProjectIds: ['Hansen Estate', 'Henson Estate'],
  });
});

test('offers at most five candidates', () => {
  expect(
    parseSpokenDraft('one hour for Harbor').candidateProjectIds,
  ).toHaveLength(5);
});
