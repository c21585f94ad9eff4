import { openTab, pickDate, pressButton } from '../actions.mjs';

const openList = page => openTab(page, 'Projects');

async function openProject(page, name) {
  await openList(page);
  await pressButton(page, new RegExp(`^${name}.*this month`));
}

async function chooseMenuAction(page, projectName, actionName) {
  await openProject(page, projectName);
  await pressButton(page, 'More actions');
  await pressButton(page, actionName);
  await page.getByRole('alertdialog').waitFor();
}

async function openNewProject(page) {
  await openList(page);
  await pressButton(page, 'Add project');
}

async function openClientList(page) {
  await openList(page);
  await page.getByRole('radio', { name: 'Clients' }).click();
}

async function openClient(page, name) {
  await openClientList(page);
  await pressButton(page, new RegExp(`^${name}.*this month`));
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Leaves a tombstone for the project alone, as a sync from another device does. */
function deleteRemotely(page, projectName) {
  return page.evaluate(name => {
    const { store } = window.preview;
    const project = Object.values(store.getState().records.projects).find(
      other => other.name === name,
    );
    store.dispatch({
      type: 'records/saved',
      payload: { projects: [{ ...project, deleted: true }] },
    });
  }, projectName);
}

async function createProject(page) {
  await openNewProject(page);
  await getField(page, 'Project name').fill('Zoning Appeal');
  await getField(page, 'Client').fill('Northgate Partners');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Zoning Appeal' }).waitFor();
}

export const scenes = [
  { name: 'list', run: openList },
  { name: 'list-empty', scenario: 'blank', run: openList },
  { name: 'list-long-text', scenario: 'longText', run: openList },
  { name: 'list-large', scenario: 'large', run: openList },
  {
    name: 'list-no-matches',
    async run(page) {
      await openList(page);
      await page.getByRole('searchbox').fill('zoning');
    },
  },
  { name: 'detail', run: page => openProject(page, 'Okafor v. Meridian') },
  {
    name: 'detail-entries',
    async run(page) {
      await openProject(page, 'Okafor v. Meridian');
      await page
        .getByRole('heading', { name: 'Details' })
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'detail-closed',
    async run(page) {
      await openProject(page, 'Reyes Estate');
      await pressButton(page, 'More actions');
      await pressButton(page, 'Close project');
      await page.getByText('Project closed').first().waitFor();
    },
  },
  {
    name: 'detail-empty',
    scenario: 'blank',
    async run(page) {
      await createProject(page);
      await page
        .getByRole('heading', { name: 'No time on this project yet.' })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-deleted',
    scenario: 'blank',
    async run(page) {
      await createProject(page);
      await deleteRemotely(page, 'Zoning Appeal');
    },
  },
  {
    name: 'detail-deleted-with-time',
    async run(page) {
      await openProject(page, 'Lease Dispute');
      await deleteRemotely(page, 'Lease Dispute');
    },
  },
  {
    name: 'detail-calculated-deadline',
    async run(page) {
      await openProject(page, 'Okafor v. Meridian');
      await page.evaluate(() =>
        window.preview.store.dispatch({
          type: 'calculations/calculationsSaved',
          payload: [
            {
              id: 'calculation',
              deadlineId: 'okafor-2',
              resultAt: '2027-01-14',
            },
          ],
        }),
      );
    },
  },
  {
    name: 'detail-long-text',
    scenario: 'longText',
    run: page => openProject(page, 'Reyes Estate'),
  },
  {
    name: 'detail-deadline-done',
    async run(page) {
      await openProject(page, 'Okafor v. Meridian');
      await page.getByRole('checkbox', { name: 'Reply brief' }).click();
      await pressButton(page, 'Show 1 done');
    },
  },
  {
    name: 'deadline-sheet',
    async run(page) {
      await openProject(page, 'Lease Dispute');
      await pressButton(page, /^Answer complaint/);
    },
  },
  {
    name: 'menu',
    async run(page) {
      await openProject(page, 'Lease Dispute');
      await pressButton(page, 'More actions');
    },
  },
  {
    name: 'close-with-timer',
    run: page => chooseMenuAction(page, 'Okafor v. Meridian', 'Close project'),
  },
  {
    name: 'delete',
    run: page => chooseMenuAction(page, 'Okafor v. Meridian', 'Delete project'),
  },
  { name: 'form-new', run: openNewProject },
  {
    name: 'form-errors',
    async run(page) {
      await openNewProject(page);
      await getField(page, 'Project name').fill('Lease Dispute');
      await pressButton(page, 'Harbor Co');
      await getField(page, 'Matter number').fill('26-114/'.repeat(7));
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'form-edit',
    async run(page) {
      await openProject(page, 'Okafor v. Meridian');
      await pressButton(page, 'Edit project');
      await pressButton(page, /^Due date/);
      await pickDate(page, '2027-03-01');
      await getField(page, 'Aliases').fill('the hospital case');
    },
  },
  { name: 'clients', run: openClientList },
  { name: 'clients-empty', scenario: 'blank', run: openClientList },
  { name: 'clients-long-text', scenario: 'longText', run: openClientList },
  { name: 'client-detail', run: page => openClient(page, 'Harbor Co') },
  {
    name: 'client-detail-empty',
    scenario: 'blank',
    async run(page) {
      await openClientList(page);
      await pressButton(page, 'Add client');
      await getField(page, 'Client name').fill('Northgate Partners');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'client-delete-blocked',
    async run(page) {
      await openClient(page, 'Harbor Co');
      await pressButton(page, 'Delete client');
    },
  },
  {
    name: 'client-form',
    async run(page) {
      await openClient(page, 'Harbor Co');
      await pressButton(page, 'Edit client');
    },
  },
];
