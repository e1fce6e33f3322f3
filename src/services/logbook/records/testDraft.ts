import { z } from 'zod';

export const testDraftSchema = z.object({});

export type TestDraft = z.infer<typeof testDraftSchema>;
