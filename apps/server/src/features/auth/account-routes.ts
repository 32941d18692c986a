import {
  changePasswordRequestSchema,
  identityConfirmationSchema,
  updateAccountRequestSchema,
  userSchema,
} from '@site-inspection/domain/api/auth';
import { defineUserRoute } from '../../http/route';
import { changeDisplayName, changePassword, deleteAccount } from './account';
import { convertToUser, getUserRow } from './users';

export const CURRENT_USER_ROUTES = [
  defineUserRoute({
    method: 'get',
    path: '/account',
    summary: 'Get the signed-in user',
    response: userSchema,
    handleRequest: async ({ context, actor }) => convertToUser(await getUserRow(context.database, actor.userId)),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/account',
    summary: "Change the user's name, in every workspace too",
    body: updateAccountRequestSchema,
    response: userSchema,
    handleRequest: async ({ context, actor, body }) =>
      convertToUser(await changeDisplayName(context, actor.userId, body.display_name)),
  }),
  defineUserRoute({
    method: 'put',
    path: '/account/password',
    summary: "Set the password and end the user's other sessions",
    body: changePasswordRequestSchema,
    handleRequest: ({ context, actor, body }) => changePassword(context, actor, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/account/delete',
    summary: 'Leave every workspace and delete the account. An Owner gets `owner_must_transfer`',
    body: identityConfirmationSchema,
    handleRequest: ({ context, actor, body }) => deleteAccount(context, actor, body.current_password),
  }),
];
