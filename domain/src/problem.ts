import { z } from 'zod';

export const PROBLEM_STATUS = {
  invalid: 400,
  unauthorised: 401,
  forbidden: 403,
  not_found: 404,
  stock_taken: 409,
  /** The frame belongs to a lap with another number of angles. */
  lap_changed: 409,
  /** The vehicle's status does not allow this yet. */
  not_ready: 409,
  conflict: 409,
  /** The id belongs to something deleted, which never comes back. */
  deleted: 410,
  too_large: 413,
  unreadable: 422,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** The body of every refusal. `message` is fit to show to the user. */
export const problemSchema = z.object({
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A request that the rules turn down, as opposed to a fault. */
export class Refusal extends Error implements Problem {
  readonly code: ProblemCode;
  readonly fields?: Record<string, string>;

  constructor(code: ProblemCode, message: string, fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** Parses input, or refuses with the first message and one for each field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, {
    error: (issue) => {
      const stock = z.config().localeError?.(issue);
      return `${issue.path?.join('.') || 'Request'}: ${typeof stock === 'string' ? stock : 'not valid'}`;
    },
  });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new Refusal('invalid', result.error.issues[0]!.message, fields);
}
