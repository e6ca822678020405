import {openQuestions} from '../../../domain/box/questions.js';

/** Rose answers what her phone asks, truthfully. */
export async function answerQuestions(world) {
  const {rose, judge, dice, now} = world;
  if (!rose.app) return;
  for (let left = 3; left > 0 && rose.app; left--) {
    const [question] = openQuestions(rose.household, now());
    if (!question) return;
    const {opening, dose, answers} = question;
    const [lid, t] = opening.id.split('-');
    const {id: openingId, swallowed} = judge.hearsay.openings.get(
      `${lid}-${t}`,
    );
    const yes = answers.includes('extra') && dice.chance(0.3) ? 'extra' : 'yes';
    const answer = answers.includes('seen') ? 'seen' : swallowed ? yes : 'no';
    const {medicineId} = opening;
    await world.write(
      rose,
      'answerOpening',
      {openingId: opening.id, answer, doseId: dose?.id, isAtBox: true},
      {
        type: 'answer',
        openingId,
        answer,
        medicineId,
        due: dose?.scheduleId && dose.dueAt,
      },
    );
  }
}
