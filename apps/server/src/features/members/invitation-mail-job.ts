import type { Role } from '@site-inspection/domain/permissions';
import { z } from 'zod';
import { defineWorker } from '../../jobs/worker';
import { APP_NAME, getOpenAppUrl } from '../mail/app-links';
import { renderMail } from '../mail/render-mail';
import { listInvitationsByEmail } from './received-invitations';

const ROLE_SENTENCES: Record<Role, string> = {
  owner: 'As the Owner, you can manage its projects, members and plan.',
  manager: 'As a Manager, you can set up projects, edit their content, and share reports and links.',
  editor: 'As an Editor, you can add photos, issues and measurements.',
  viewer: 'As a Viewer, you can see its photos, issues, maps and reports.',
};

export const INVITATION_MAIL_JOB = {
  name: 'send-invitation-mail',
  payloadSchema: z.object({ invitationId: z.uuid(), email: z.string() }),
};

/** Sends nothing if the invitation was cancelled or answered while the job waited. */
export const invitationMailWorker = defineWorker(INVITATION_MAIL_JOB, async (context, { invitationId, email }) => {
  const invitation = (await listInvitationsByEmail(context.database, email)).find(({ id }) => id === invitationId);
  if (!invitation) return;
  const { owner_name, workspace_name, role } = invitation;
  await context.mailer.sendMail(
    renderMail({
      to: email,
      subject: `${owner_name} invited you to ${workspace_name}`,
      heading: `Join ${workspace_name}`,
      paragraphs: [
        `${owner_name} invited you to this workspace in ${APP_NAME}. ${ROLE_SENTENCES[role]}`,
        `To accept, sign in on your phone as ${email}. New here? Choose “E-mail me a sign-in link” and your account is created for you.`,
      ],
      button: { label: 'View the invitation', url: getOpenAppUrl(context, 'workspaces') },
      footnote: 'If you weren’t expecting this invitation, you can ignore it.',
    }),
  );
});
