import type { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUES = 10;
const MAX_ISSUE_LENGTH = 200;

export function describeIssues(issues: z.core.$ZodIssue[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) =>
      `${path.join('.') || 'input'}: ${message}`.slice(0, MAX_ISSUE_LENGTH),
    )
    .join('; ');
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeIssues(result.error.issues));
  return result.data;
}
