import * as z from 'zod';
import {id, instant, version} from './fields.js';

const area = z.strictObject({
  geohash: z.string().length(5), // A cell about 5 km across
  name: z.string(), // What the person picked it by
});

export const profile = z.strictObject({
  id, // The senior's id, which names the household
  ownerUserId: id, // Who made the profile
  name: z.string(), // What the senior is called
  birthYear: z.int().nullable(), // Null if not given
  timezone: z.string(), // The IANA zone of every dose and date
  conditions: z.string(), // Free text, for the circle
  emergencyNote: z.string(), // Free text, for an emergency
  phone: z.string().optional(), // Where family calls the senior
  familyPhone: z.string().optional(), // Where the senior calls family
  area: area.optional(), // Where a search for caretakers starts
  version, // Each field is a part
});

export const member = z.strictObject({
  id, // The user's id
  displayName: z.string(), // Their account's name
  role: z.enum(['self', 'family', 'caretaker']), // "self" is the senior
  addedAt: instant, // When they joined
  reminders: z
    .strictObject({
      at: instant, // When their phone last said how far its reminders reach
      until: instant.nullable(), // The last of them; null if no dose lacks one
      isWarned: z.boolean(), // Whether their end has been told
    })
    .optional(),
  access: z.record(id, instant).optional(), // A caretaker's bookings, each with the end of its access
  accessEndsAt: instant.optional(), // The latest of those ends
  visits: z
    .record(id, z.strictObject({start: instant, end: instant}))
    .optional(), // The hours of each of those bookings
  bookingId: id.optional(), // The booking that has it
});
