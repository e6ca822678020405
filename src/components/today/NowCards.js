import {useState} from 'react';
import {roundsAtHand} from '../../../domain/rounds';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import RoundSheet from '../doses/RoundSheet';
import NextDoseCard from './NextDoseCard';
import RoundCard from './RoundCard';

/** What to take now, or else that there is nothing. `hasFooter` if the screen has a RoundFooter. */
export default function NowCards({hasFooter}) {
  const {isCramped} = useLook();
  const {household, now} = useSenior();
  const [open, setOpen] = useState(null);
  const rounds = roundsAtHand(household, now);
  return (
    <>
      {rounds.map((round, index) => (
        <RoundCard
          key={round.id}
          round={round}
          isPinned={hasFooter && isCramped && index === 0}
          onOpen={setOpen}
        />
      ))}
      {rounds.length === 0 && <NextDoseCard />}
      {open && <RoundSheet doses={[open]} onClose={() => setOpen(null)} />}
    </>
  );
}
