import { z } from 'zod';

export const accountSchema = z
  .object({
    userId: z.guid(),
    phone: z.string().nullable().describe('The linked number in E.164.'),
    googleLinked: z.boolean(),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
