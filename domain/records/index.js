import {box, opening, outing} from './box.js';
import {member, profile} from './circle.js';
import {dose, pause} from './dose.js';
import {appointment, milestone, reading} from './health.js';
import {medicine, move} from './medicine.js';
import {notice} from './notice.js';

/** The record under each key of a household. */
export const RECORDS = {
  profile,
  box,
  members: member,
  medicines: medicine,
  doses: dose,
  openings: opening,
  moves: move,
  pauses: pause,
  outings: outing,
  notices: notice,
  appointments: appointment,
  readings: reading,
  milestones: milestone,
};
