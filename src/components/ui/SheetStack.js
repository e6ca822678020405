import {createContext, useContext, useEffect, useId, useState} from 'react';

const OUTSIDE = {setOpenIds: () => {}};
const Stack = createContext(OUTSIDE);

/**
 * Shows the sheet `above` over whichever others are open. iOS presents a sheet
 * over another only from within it, so the topmost one is given it to draw.
 */
export function SheetStack({above, children}) {
  const [openIds, setOpenIds] = useState([]);
  const topId = openIds.at(-1);
  const sheet = above && <Stack value={OUTSIDE}>{above}</Stack>;
  return (
    <Stack value={{setOpenIds, topId, sheet}}>
      {children}
      {!topId && sheet}
    </Stack>
  );
}

/** Goes inside each sheet. */
export function SheetAbove() {
  const id = useId();
  const {setOpenIds, topId, sheet} = useContext(Stack);
  useEffect(() => {
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(one => one !== id));
  }, [id, setOpenIds]);
  return topId === id && sheet;
}
