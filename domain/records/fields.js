import * as z from 'zod';

// This folder defines each stored record. The app does not import it; the tests
// hold every record that the rules store against it.

export const id = z.string().min(1);
export const instant = z.int().min(0); // Epoch milliseconds
export const date = z.iso.date(); // In the senior's zone
export const time = z.iso.time({precision: -1}); // "HH:mm", in the senior's zone
export const quantity = z.number().min(0).multipleOf(0.25);
export const amount = quantity.positive();
export const compartmentNo = z.int().min(1).max(7);

/** For each part of a record that has been edited, its last edit. */
export const version = z.record(
  z.string(),
  z.strictObject({
    id, // The write that made it
    at: instant, // When it was made
    by: id.nullable(), // Who made it; not known for one made in format 1
  }),
);
