import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLink, createVisitor } from '../support/link-factories';
import { linkScenarioArbitrary, type MarkedRecord, planLinkScenario } from '../support/link-scenarios';
import { createProject, uploadFile } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushMutations } from '../support/sync-requests';
import { setPlan } from '../support/team-factories';
import { createJpeg } from '../support/test-images';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);
await setPlan(server, owner, 'pro');
const jpeg = await createJpeg({ width: 8, height: 8 });

/** Returns the headers and bodies of everything that is reachable from `linkUrl`, in one string. */
async function crawlLink(linkUrl: string): Promise<string> {
  const requestedUrls = new Set<string>();

  async function crawlUrl(url: string): Promise<string> {
    if (requestedUrls.has(url) || hasCombinedFilters(url)) return '';
    requestedUrls.add(url);
    const response = await fetch(url, { method: url.endsWith('/opens') ? 'POST' : 'GET' });
    expect(response.status, url).toBe(200);
    const text = `${JSON.stringify([...response.headers])}\n${await response.text()}`;
    const paths = text.replaceAll('&amp;', '&').match(/\/l\/[\w-]{32}[^"#\s]*/g) ?? [];
    return text + (await Promise.all(paths.map((path) => crawlUrl(server.url + path)))).join('');
  }

  return crawlUrl(linkUrl);
}

/** A page with several filters shows a subset of a page with one, and there are over a hundred per link. */
function hasCombinedFilters(url: string): boolean {
  const { searchParams } = new URL(url);
  return ['phase', 'status', 'risk'].filter((name) => searchParams.has(name)).length > 1;
}

function listIdentifiers({ id, marker, lat }: MarkedRecord): string[] {
  return [id, marker, String(lat)];
}

test('a link reveals every record that it allows, and no trace of any other', async () => {
  const property = fc.asyncProperty(linkScenarioArbitrary, async (scenario) => {
    const project = await createProject(owner);
    const { mutations, records, linkFields } = planLinkScenario(scenario, project.id);
    const photos = records.filter(({ table }) => table === 'photos');
    expect(await pushMutations(owner, mutations)).toEqual([]);
    await Promise.all(photos.map(({ id }) => uploadFile(owner, 'photos', id, jpeg).expect(200)));
    const link = await createLink(owner, project, linkFields);

    const crawledText = await crawlLink(link.url);

    const hiddenValues = [
      owner.email,
      owner.id,
      link.name,
      ...records.filter(({ isVisible }) => !isVisible).flatMap(listIdentifiers),
    ];
    expect(hiddenValues.filter((value) => crawledText.includes(value))).toEqual([]);
    // An allowed phase is named only if the link has content to show.
    const expectedRecords = records.filter(({ table, isVisible }) => isVisible && table !== 'phases');
    expect(expectedRecords.filter(({ marker }) => !crawledText.includes(marker))).toEqual([]);
    for (const { id } of photos.filter(({ isVisible }) => !isVisible)) {
      for (const suffix of ['', '/thumbnail', '/preview'])
        await createVisitor(link).get(`/photos/${id}${suffix}`).expect(404);
    }
  });

  await fc.assert(property, { seed: 7, numRuns: 20 });
});
