import {
  VOICE_CASES,
  listWords,
  parseTranscript,
  parseTypedDraft,
} from '../../../test/parseEntries';
import typedCases from '../../../test/fixtures/typed-cases.json';

const normalizeNarrative = narrative => listWords(narrative).join(' ');

describe('model-labelled voice cases', () => {
  test.each(VOICE_CASES)('$id: $transcript', ({ transcript, expected }) => {
    const drafts = parseTranscript(transcript);

    expect(drafts).toMatchObject(
      expected.map(({ narratives, ...fields }) => fields),
    );
    expected.forEach(({ narratives }, index) => {
      expect(narratives.map(normalizeNarrative)).toContain(
        normalizeNarrative(drafts[index].narrative),
      );
    });
  });
});

describe('model-labelled typed cases', () => {
  const { cases, clients, projects, triggerWords, settings } = typedCases;

  test.each(cases)('$id: $typedText', ({ typedText, expected }) => {
    const [{ narratives, ...fields }] = expected;
    const draft = parseTypedDraft(typedText, {
      clients,
      projects,
      triggerWords,
      settings,
    });

    expect(draft).toMatchObject(fields);
    expect(narratives).toContain(draft.narrative);
  });
});
