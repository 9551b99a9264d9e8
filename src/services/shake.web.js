import { useEffect } from 'react';
import { UNSHAKEN, afterReading } from '../domain/dice/shake';

export function ShakeListener({ onShake }) {
  useEffect(() => {
    let state = UNSHAKEN;
    function listen({ accelerationIncludingGravity: { x, y, z }, timeStamp }) {
      state = afterReading(state, [x, y, z], timeStamp);
      if (state.shaken) onShake();
    }
    window.addEventListener('devicemotion', listen);
    return () => window.removeEventListener('devicemotion', listen);
  }, [onShake]);
  return null;
}
