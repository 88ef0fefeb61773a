import { useState } from 'react';
import { failingCalls, setParameter } from '../browser/address';
import type { BrowserServices } from '../browser/services';
import type { Call } from '../standIns/faults';
import { useAddress } from './useAddress';

const Faults = ({ faults }: Pick<BrowserServices, 'faults'>) => {
  useAddress();
  // Read on opening, since SQL calls are known only once there is a connection.
  const [calls, setCalls] = useState<Call[]>([]);
  const failing = failingCalls();
  const setFailing = (call: Call, fails: boolean) => {
    const others = failing.filter(each => each !== call);
    setParameter('fail', (fails ? [...others, call] : others).join(','));
  };

  return (
    <section>
      <details onToggle={() => setCalls(faults.calls())}>
        <summary>Calls that fail ({failing.length})</summary>
        <div className="calls">
          {calls.map(call => (
            <label key={call}>
              <input
                type="checkbox"
                checked={failing.includes(call)}
                onChange={({ target }) => setFailing(call, target.checked)}
              />
              {call}
            </label>
          ))}
        </div>
      </details>
    </section>
  );
};

export default Faults;
