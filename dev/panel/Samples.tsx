import { useState } from 'react';
import { setParameter } from '../browser/address';
import { eraseAndReload } from '../browser/erase';
import type { SampleName } from '../sample';

const LABELS: Record<SampleName | '', string> = {
  demo: 'Demo',
  usual: 'Usual',
  large: 'Large',
  '': 'Empty',
};

const load = (sample: string) => {
  setParameter('sample', sample);
  eraseAndReload();
};

const Samples = () => {
  const [chosen, choose] = useState<string | null>(null);
  return (
    <section>
      <h3>Sample data</h3>
      <div className="buttons">
        {Object.entries(LABELS).map(([name, label]) => (
          <button
            key={name}
            aria-pressed={name === chosen}
            onClick={() => choose(name === chosen ? null : name)}
          >
            {label}
          </button>
        ))}
      </div>
      {chosen !== null && (
        <div className="row">
          <p>This erases all that the app keeps in this browser.</p>
          <button onClick={() => load(chosen)}>Erase and load</button>
        </div>
      )}
    </section>
  );
};

export default Samples;
