import type { Response } from "supertest";
import { expect } from "vitest";
import type { Problem, ProblemCode } from "../../src/http/problem.ts";

export async function expectProblem(
  request: PromiseLike<Response>,
  status: number,
  code: ProblemCode,
): Promise<Problem> {
  const response = await request;
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
  return response.body;
}
