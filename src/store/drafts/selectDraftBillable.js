import { resolveBillable } from '../../domain/entries/billable';
import { selectProject } from '../projects/projectSelectors';
import { selectSettings } from '../settings/settingsSlice';

export function selectDraftBillable(state, draft) {
  return resolveBillable({
    ...draft,
    project: selectProject(state, draft.projectId),
    settings: selectSettings(state),
  });
}
