import { sanitizeFileName } from './file-names';
import type { Project } from './records/project';
import type { Report } from './records/report';

/** The name of the PDF that a phone shares and that a link downloads. */
export function getReportFileName(report: Pick<Report, 'title'>, project: Pick<Project, 'name'>): string {
  return `${sanitizeFileName(`${report.title} - ${project.name}`)}.pdf`;
}
