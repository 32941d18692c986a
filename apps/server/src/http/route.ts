import { parseInput } from '@site-inspection/domain/errors';
import { assertPermission, type Permission } from '@site-inspection/domain/permissions';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { type Actor, authenticateRequest, getMember, type Member } from './authentication';

export interface RouteDeclaration<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Default `json`. The handler of a `multipart` route reads the request stream itself. */
  bodyType?: 'json' | 'form' | 'multipart';
  /** Default MAX_BODY_BYTES. */
  maxBodyBytes?: number;
  /**
   * A schema: the handler's result is sent as JSON, with only the fields that the schema lists.
   * A content type: the handler writes the response itself. Absent: 204.
   */
  response?: z.ZodType<Result> | string;
}

export interface RouteCall {
  context: ServerContext;
  request: Request;
  response: Response;
  /** When the request's headers arrived, which can be long before its body. */
  receivedAt: number;
  /** Reads and decodes the request body. Called after authentication, so anonymous bodies are not buffered. */
  readBody: () => Promise<unknown>;
}

export interface Route extends RouteDeclaration {
  access: 'public' | 'user' | Permission;
  runHandler: (call: RouteCall) => Promise<unknown>;
}

interface RouteInput<Params, Query, Body> extends Omit<RouteCall, 'readBody'> {
  params: Params;
  query: Query;
  body: Body;
}

/** A route names its workspace, or loads the member itself if it checks more in the same query. */
type MemberLookup<Input> =
  | { getWorkspaceId: (input: Input) => Promise<string> | string }
  | { loadMember: (input: Input, userId: string) => Promise<Member> };

/** A route that works without a session. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDeclaration<Params, Query, Body, Result> & {
    handleRequest: (input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>> | NoInfer<Result>;
  },
): Route {
  return { ...route, access: 'public', runHandler: async (call) => route.handleRequest(await parseCall(route, call)) };
}

/** A route for any signed-in user. */
export function defineUserRoute<Params, Query, Body, Result = void>(
  route: RouteDeclaration<Params, Query, Body, Result> & {
    handleRequest: (
      input: RouteInput<Params, Query, Body> & { actor: Actor },
    ) => Promise<NoInfer<Result>> | NoInfer<Result>;
  },
): Route {
  return {
    ...route,
    access: 'user',
    async runHandler(call) {
      const actor = await authenticateRequest(call.context, call.request);
      return route.handleRequest({ ...(await parseCall(route, call)), actor });
    },
  };
}

/** A route for members who have `permission` in the request's workspace. */
export function defineMemberRoute<Params, Query, Body, Result = void>(
  route: RouteDeclaration<Params, Query, Body, Result> &
    MemberLookup<RouteInput<Params, Query, Body>> & {
      permission: Permission;
      handleRequest: (
        input: RouteInput<Params, Query, Body> & { member: Member },
      ) => Promise<NoInfer<Result>> | NoInfer<Result>;
    },
): Route {
  return {
    ...route,
    access: route.permission,
    async runHandler(call) {
      const actor = await authenticateRequest(call.context, call.request);
      const input = await parseCall(route, call);
      const member =
        'loadMember' in route
          ? await route.loadMember(input, actor.userId)
          : await getMember(call.context.database, await route.getWorkspaceId(input), actor.userId);
      assertPermission(member.role, route.permission);
      return route.handleRequest({ ...input, member });
    },
  };
}

async function parseCall<Params, Query, Body>(
  route: RouteDeclaration<Params, Query, Body>,
  { readBody, ...call }: RouteCall,
): Promise<RouteInput<Params, Query, Body>> {
  return {
    ...call,
    params: parseInput(route.params ?? z.custom<Params>(), call.request.params),
    query: parseInput(route.query ?? z.custom<Query>(), call.request.query),
    body: parseInput(route.body ?? z.custom<Body>(), await readBody()),
  };
}
