import { act } from '@testing-library/react-native';
import { getDueDate } from '../src/domain/projects/projectDeadlines';
import { selectProject } from '../src/store/projects/projectSelectors';
import { saveRecords } from '../src/store/records/saveRecords';
import { HARBOR, LEASE_DISPUTE } from './harborPractice';
import { advanceTime, openTab, press, renderApp } from './renderApp';

/** Returns the project fields for deadlines, each `{ id, title, dueAt }`. */
export function createDeadlineFields(...deadlines) {
  return {
    deadlines: deadlines.map(deadline => ({
      completedAt: null,
      deleted: false,
      updatedAt: '2027-01-01T00:00:00.000Z',
      ...deadline,
    })),
    dueDate: getDueDate(deadlines),
  };
}

export async function renderProjectsTab(records) {
  const app = await renderApp({ records });
  await openTab('Projects');
  return app;
}

/** Opens the detail of Lease Dispute, which has projectFields and entries. */
export async function renderLeaseDetail({ projectFields, entries = [] } = {}) {
  const app = await renderProjectsTab({
    clients: [HARBOR],
    projects: [{ ...LEASE_DISPUTE, ...projectFields }],
    entries,
  });
  await press(/^Lease Dispute, Harbor Co/);
  return app;
}

export function getLease(store) {
  return selectProject(store.getState(), LEASE_DISPUTE.id);
}

/** Changes records behind the open screen, as a sync does. */
export async function changeRecords(store, changes) {
  act(() => store.dispatch(saveRecords(changes)));
  await advanceTime();
}
