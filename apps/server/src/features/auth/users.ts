import { randomUUID } from 'node:crypto';
import type { SignInRequest, SignUpRequest, User } from '@site-inspection/domain/api/auth';
import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import { hashPassword, verifyPassword } from './passwords';

export type UserRow = Omit<User, 'has_password'> & { password_hash: string | null };

export function convertToUser({ password_hash, ...user }: UserRow): User {
  return { ...user, has_password: password_hash !== null };
}

export async function getUserRow(database: Knex, userId: string): Promise<UserRow> {
  const user = await database<UserRow>('users').where({ id: userId }).first();
  if (!user) throw new AppError('unauthenticated', `user ${userId} does not exist`);
  return user;
}

export function assertEmailVerified({ id, email_verified }: UserRow): void {
  if (!email_verified) throw new AppError('email_not_verified', `user ${id} has not verified their email`);
}

export function findUserByEmail(database: Knex, email: string): Promise<UserRow | undefined> {
  return database<UserRow>('users').where({ email }).first();
}

/**
 * Locks the user's row, and passes a context whose `database` is that transaction. Workspace transactions nest
 * in it. To prevent deadlocks, lock the user before any workspace, and workspaces in the order of their ids.
 */
export function runUserTransaction<Result>(
  context: ServerContext,
  userId: string,
  runWrites: (transactionContext: ServerContext, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction(async (database) => {
    await database<UserRow>('users').where({ id: userId }).forNoKeyUpdate();
    return runWrites({ ...context, database }, await getUserRow(database, userId));
  });
}

export async function createUser(
  context: ServerContext,
  { email, password, display_name }: SignUpRequest,
): Promise<UserRow> {
  const [user] = await context
    .database<UserRow>('users')
    .insert({
      id: randomUUID(),
      email,
      display_name,
      password_hash: await hashPassword(context, password),
      created_at: context.clock.getTime(),
    })
    .onConflict('email')
    .ignore()
    .returning('*');
  if (!user) throw new AppError('email_taken', 'email already belongs to an account');
  return user;
}

export async function verifyCredentials(context: ServerContext, { email, password }: SignInRequest): Promise<UserRow> {
  const user = await findUserByEmail(context.database, email);
  const isValid = await verifyPassword(context, password, user?.password_hash ?? null);
  if (!user || !isValid) throw new AppError('invalid_credentials', 'email and password do not match');
  return user;
}
