import { z } from 'zod';

const pointSchema = z.object({ x: z.number(), y: z.number() });

/** Four corners, clockwise from the top left. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);

export const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

export type Point = z.infer<typeof pointSchema>;
export type Quad = z.infer<typeof quadSchema>;
export type Rectangle = z.infer<typeof rectangleSchema>;
export type CornerIndex = 0 | 1 | 2 | 3;

export interface Size {
  width: number;
  height: number;
}
