import {
  type CreateLinkRequest,
  type LinkDetail,
  linkDetailSchema,
  linkPreviewSchema,
  type ShareLink,
  shareLinkSchema,
} from '@site-inspection/domain/api/links';
import type { Project } from '@site-inspection/domain/records/project';
import supertest from 'supertest';
import type { TestMember } from './test-users';

/** By default the link shows everything that has no phase. */
export function postLink(
  member: TestMember,
  project: Pick<Project, 'id'>,
  fields: Partial<CreateLinkRequest> = {},
): supertest.Test {
  return member.http.post(`/projects/${project.id}/links`).send({
    kind: 'project',
    name: 'Port engineer review',
    phase_ids: [],
    include_null_phase: true,
    issue_ids: null,
    show_measurements: true,
    ...fields,
  });
}

export async function createLink(
  member: TestMember,
  project: Pick<Project, 'id'>,
  fields: Partial<CreateLinkRequest> = {},
): Promise<ShareLink> {
  return shareLinkSchema.parse((await postLink(member, project, fields).expect(200)).body);
}

export async function getLinkDetail(member: TestMember, link: ShareLink, timeZone = 'UTC'): Promise<LinkDetail> {
  const response = await member.http.get(`/links/${link.id}`).query({ time_zone: timeZone }).expect(200);
  return linkDetailSchema.parse(response.body);
}

export async function revokeLink(member: TestMember, link: ShareLink): Promise<ShareLink> {
  return shareLinkSchema.parse((await member.http.post(`/links/${link.id}/revoke`).expect(200)).body);
}

export async function createPreview(member: TestMember, link: ShareLink): Promise<{ url: string }> {
  return linkPreviewSchema.parse((await member.http.post(`/links/${link.id}/preview`).expect(200)).body);
}

/** Returns a client with no session and its own cookies. Its paths are relative to the link's URL. */
export function createVisitor(link: { url: string }, address = '203.0.113.7'): supertest.Agent {
  return supertest.agent(link.url).set('X-Forwarded-For', address);
}

export function submitPassword(visitor: supertest.Agent, password: string): supertest.Test {
  return visitor.post('/unlock').type('form').send({ password });
}
