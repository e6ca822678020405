import * as z from 'zod';
import {READING_TYPES} from '../health/readings.js';
import {APPOINTMENT_KINDS} from '../input/health.js';
import {id, instant, version} from './fields.js';

export const appointment = z.strictObject({
  id, // Made on the phone
  title: z.string().min(1), // What it is for
  kind: z.enum(APPOINTMENT_KINDS), // A doctor's visit or a health check
  at: instant, // When it starts
  place: z.string(), // Free text
  remindMin: z.int().min(0), // How many minutes before to remind
  version, // Each field is a part
});

const entry = {
  id, // Made on the phone
  at: instant, // When it was measured, or happened
  note: z.string(), // Free text
  authorId: id, // Who wrote it, and alone may change it
  authorName: z.string(), // Kept here, since the author may leave the circle
};

export const reading = z.strictObject({
  ...entry,
  type: z.enum(Object.keys(READING_TYPES)), // What was measured
  value1: z.number(), // The value; for blood pressure, the upper one
  value2: z.number().nullable(), // The lower blood pressure
  unit: z.string(), // Of the stored values; always the same for a type
  shownUnit: z.string(), // The one that it was typed in
});

export const milestone = z.strictObject({
  ...entry,
  title: z.string().min(1), // What happened
});
