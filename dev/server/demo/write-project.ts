import type { CaptionedImage } from './demo-images';
import type { Edit } from './demo-writer';
import { convertOffset, type DemoScope, getVisitTime, type PhaseScope } from './phase-scope';
import type { IssueDefinition, ProjectDefinition } from './project-definition';
import { writeIssue, writeMeasurement } from './write-issue';
import { writePhoto } from './write-photo';

/** Returns the project's id. */
export async function writeProject(scope: DemoScope, project: ProjectDefinition): Promise<string> {
  const edit: Edit = { role: 'manager', time: getVisitTime(scope, project.ageDays) };
  const center = convertOffset(scope, project.offset);
  const projectId = await scope.writer.createRecord(edit, 'projects', {
    name: project.name,
    description: project.description,
    address: project.address,
    client_name: project.clientName,
    center_lat: center.lat,
    center_lng: center.lng,
    archived: project.isArchived,
  });

  const issues: { phaseScope: PhaseScope; issue: IssueDefinition }[] = [];
  const generalPhotos: { phaseScope: PhaseScope; ageDays: number }[] = [];
  for (const [order, phase] of project.phases.entries()) {
    const phaseId = await scope.writer.createRecord(edit, 'phases', { project_id: projectId, name: phase.name, order });
    const phaseScope = { ...scope, parentIds: { project_id: projectId, phase_id: phaseId } };
    issues.push(...phase.issues.map((issue) => ({ phaseScope, issue })));
    generalPhotos.push(...(phase.generalPhotoAgesDays ?? []).map((ageDays) => ({ phaseScope, ageDays })));
    for (const measurement of phase.measurements ?? []) await writeMeasurement(phaseScope, edit, measurement, null);
  }

  issues.sort((a, b) => b.issue.ageDays - a.issue.ageDays);
  for (const [index, { phaseScope, issue }] of issues.entries()) await writeIssue(phaseScope, issue, index + 1);
  for (const [index, { phaseScope, ageDays }] of generalPhotos.entries()) {
    const image = scope.assets.generalImages[index];
    if (image) await writeGeneralPhoto(phaseScope, image, ageDays, index);
  }
  return projectId;
}

/** `index` spreads the photos over the visit and over the apron. */
async function writeGeneralPhoto(
  scope: PhaseScope,
  image: CaptionedImage,
  ageDays: number,
  index: number,
): Promise<void> {
  const edit: Edit = { role: index % 2 === 0 ? 'owner' : 'editor', time: getVisitTime(scope, ageDays, 40 + index * 7) };
  await writePhoto(scope, edit, image, [-45 + (index % 4) * 34, -40 + index * 19]);
}
