import { hasServiceDays } from './period';

function createPreset(id, amount, direction, allowsServiceDays = false) {
  return { id, amount, direction, allowsServiceDays };
}

function createServicePreset(id, amount) {
  return createPreset(id, amount, 'after', true);
}

/**
 * Common day periods by stage of a case. `locales/en/deadlines.json` holds the
 * title, trigger and rule of each id.
 */
export const PRESETS_BY_STAGE = {
  pleadings: [
    createPreset('serveComplaint', 90, 'after'),
    createPreset('answerComplaint', 21, 'after'),
    createPreset('answerAfterWaiver', 60, 'after'),
    createPreset('answerAfterWaiverAbroad', 90, 'after'),
    createServicePreset('answerCounterclaim', 21),
    createPreset('amendPleading', 21, 'after'),
    createServicePreset('answerAmendedPleading', 14),
  ],
  discovery: [
    createPreset('discoveryConference', 21, 'before'),
    createPreset('initialDisclosures', 14, 'after'),
    createServicePreset('discoveryResponses', 30),
    createPreset('expertDisclosures', 90, 'before'),
    createPreset('pretrialDisclosures', 30, 'before'),
  ],
  motions: [
    createPreset('serveMotion', 14, 'before'),
    createServicePreset('objectToMagistrate', 14),
    createPreset('summaryJudgment', 30, 'after'),
  ],
  afterJudgment: [
    createPreset('feeMotion', 14, 'after'),
    createPreset('postTrialMotions', 28, 'after'),
    createPreset('noticeOfAppeal', 30, 'after'),
    createPreset('noticeOfAppealFederalParty', 60, 'after'),
  ],
};

/**
 * Replaces a serviceMethod that adds days where preset allows none, so that
 * the days cannot return unnoticed when the period is then edited.
 */
export function getServiceMethodForPreset(preset, serviceMethod) {
  return hasServiceDays(serviceMethod) && !preset.allowsServiceDays
    ? 'electronic'
    : serviceMethod;
}
