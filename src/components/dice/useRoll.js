import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { pickFrom, signatureOf } from '../../domain/dice/pool';
import { haptics } from '../../services/haptics';
import { useDie } from './useDie';

/**
 * Rolls the die for a pool. `chosen` is the disc that it settled on, for as long as the pool stays
 * the same. A roll that is cut short has no result.
 */
export function useRoll({ pool, tray, inFront, still }) {
  const die = useDie();
  const signature = useMemo(() => signatureOf(pool), [pool]);
  const pending = useRef(null);
  const [result, setResult] = useState(null);
  const [isMoving, setMoving] = useState(false);

  const grab = useCallback(() => {
    pending.current = null;
    setResult(null);
    setMoving(true);
  }, []);

  const cancel = useCallback(() => {
    pending.current = null;
    setResult(null);
    setMoving(false);
    die.putBack();
  }, [die]);

  // The seed names a roll, so that word of one which has since been replaced is ignored.
  const onSettled = useCallback(seed => {
    if (pending.current?.seed !== seed) return;
    setResult(pending.current);
    setMoving(false);
    pending.current = null;
    haptics.reveal();
  }, []);

  const roll = useCallback(
    (flick = null) => {
      if (!pool.discs.length) return;
      const { discId, faces, seed } = pickFrom(pool, Math.random);
      grab();
      pending.current = { discId, seed, signature };
      const request = { tray, faces, seed, flick };
      if (still) die.fade(request, onSettled);
      else die.throw(request, haptics.land, onSettled);
    },
    [die, pool, signature, tray, still, grab, onSettled],
  );

  useEffect(() => cancel, [cancel, signature]);
  useEffect(() => {
    if (pending.current) cancel();
  }, [cancel, inFront, still]);

  const chosen =
    result?.signature === signature
      ? pool.discs.find(disc => disc.id === result.discId)
      : null;
  return { die: die.state, chosen, isMoving, roll, grab, cancel };
}
