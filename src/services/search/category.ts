import { z } from 'zod';

export const categorySchema = z.enum(['all', 'freemium', 'commercial', 'google']);

export const CATEGORIES = categorySchema.options;

export type Category = z.infer<typeof categorySchema>;
