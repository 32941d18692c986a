import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

async function openIssues(phone: PreviewPhone, projectName?: string): Promise<void> {
  await phone.openProject(projectName);
  await phone.pressControl('Issues');
  await phone.findControl('Overview').waitFor();
}

async function openIssue(phone: PreviewPhone, issueNumber: number): Promise<void> {
  await phone.pressControl('Search');
  await phone.fillField('Number or text', `#${issueNumber}`);
  await phone.pressControl(new RegExp(`^#${issueNumber} `));
  await phone.waitForText('History');
}

async function scrollToHeading(phone: PreviewPhone, name: string): Promise<void> {
  await phone.page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

export default [
  {
    name: 'issues-list',
    role: 'editor',
    async run(phone, captureState) {
      await openIssues(phone);
      await captureState('all');
      await phone.pressControl('More');
      await captureState('menu');
      await phone.pressControl('Select issues');
      await phone.waitForText('Select all');
      for (const name of ['Mine', /^#14 /]) await phone.pressControl(name);
      await captureState('selecting');
      await phone.pressControl('Close');
      await phone.pressControl('Overview');
      await captureState('overview');
      await phone.pressControl(/^Overdue:/);
      await captureState('overdue');
      await phone.pressControl(/^#14 /);
      await captureState('overdue-detail');
      await phone.pressControl('Back');
      await phone.pressControl('Status');
      await phone.pressControl('Closed');
      await captureState('filter');
      await phone.pressControl('Done');
      await captureState('no-results');
    },
  },
  {
    name: 'issues-detail',
    role: 'manager',
    async run(phone, captureState) {
      await openIssues(phone);
      await openIssue(phone, 12);
      await captureState('in-progress');
      await scrollToHeading(phone, 'Measurements');
      await captureState('sections');
      await phone.pressControl('Move pin');
      await captureState('move-pin');
      await phone.pressControl('Close');
      await phone.setDevice({ connection: 'none' });
      await phone.pressControl('Add a comment');
      await phone.fillField('Comment', 'Injected with resin this morning.');
      await phone.pressControl('Post comment');
      await phone.pressControl('Mark resolved');
      await scrollToHeading(phone, 'History');
      await captureState('history');
      await phone.pressControl('Close issue');
      await captureState('closed');
      await phone.pressControl(/^Map: /);
      await phone.findControl(/^Pin 12,/).waitFor();
      await captureState('on-map');
    },
  },
  {
    name: 'issues-viewer',
    role: 'viewer',
    async run(phone, captureState) {
      await openIssues(phone);
      await captureState('list');
      await openIssue(phone, 7);
      await captureState('detail');
      await scrollToHeading(phone, 'Photos');
      await captureState('comparison');
      await phone.page.goto(new URL('deleted-issue', phone.page.url()).href);
      await phone.waitForText('This issue was deleted');
      await captureState('deleted');
    },
  },
  {
    name: 'issues-first',
    role: 'editor',
    async run(phone, captureState) {
      await openIssues(phone, 'Yard Maintenance');
      await phone.pressControl(/Open drain/);
      await phone.waitForText('History');
      await phone.pressControl('More');
      await phone.pressControl('Delete issue');
      await phone.findControl('Delete for everyone').waitFor();
      await captureState('delete');
      await phone.pressControl('Delete for everyone');
      await phone.waitForText('No issues yet');
      await captureState('empty');
      await phone.pressControl('Add the first issue');
      await captureState('pin');
      await phone.pressControl('Place pin here');
      await phone.pressControl('Save issue');
      await captureState('invalid');
      await phone.pressControl('Crack');
      await phone.pressControl('Save issue');
      await phone.pressControl('Open');
      await phone.waitForText('History');
      await captureState('no-photo');
    },
  },
] satisfies Scenario[];
