import {
  NO_ACCESS_MESSAGE,
  REFUSAL_STATUS,
  type RefusalCode,
} from "@jotwren/domain/refusal";
import type { ZodType } from "zod";

export type Reply = { status: number; body: unknown };

export function refusalReply(code: RefusalCode, message: string): Reply {
  return { status: REFUSAL_STATUS[code], body: { error: { code, message } } };
}

class Refused extends Error {
  readonly reply: Reply;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.reply = refusalReply(code, message);
  }
}

export function refuse(code: RefusalCode, message: string): never {
  throw new Refused(code, message);
}

export function refuseAccess(): never {
  refuse("no_access", NO_ACCESS_MESSAGE);
}

export function requireValid<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  refuse("invalid", `${issue?.path.join(".")}: ${issue?.message}`);
}

export function replyFrom(route: () => unknown): Reply {
  try {
    return { status: 200, body: route() };
  } catch (error) {
    if (error instanceof Refused) return error.reply;
    throw error;
  }
}
