import {useState} from 'react';
import {useRoundsAtHand} from '../../hooks/useRoundsAtHand';
import RoundSheet from '../doses/RoundSheet';
import FinishedCard from './FinishedCard';
import NextDoseCard from './NextDoseCard';
import RoundCard from './RoundCard';

/** What to take now, or else that there is nothing. `hasFooter` if the screen has a RoundFooter. */
export default function NowCards({hasFooter}) {
  const {rounds, finished, pinned} = useRoundsAtHand();
  const [open, setOpen] = useState(null);
  return (
    <>
      {finished && <FinishedCard round={finished} others={rounds} />}
      {rounds.map(round => (
        <RoundCard
          key={round.id}
          round={round}
          isPinned={hasFooter && round === pinned}
          onOpen={setOpen}
        />
      ))}
      {rounds.length === 0 && <NextDoseCard />}
      {open && <RoundSheet doses={[open]} onClose={() => setOpen(null)} />}
    </>
  );
}
