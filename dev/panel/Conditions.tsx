import {
  choice,
  CHOICES,
  setParameter,
  type ChoiceName,
} from '../browser/address';
import { useAddress } from './useAddress';

const ROWS: [ChoiceName, string][] = [
  ['notifications', 'Permission to notify'],
  ['camera', 'Camera and library'],
  ['cloud', 'Stand-in cloud'],
  ['unlock', 'Passcode check'],
];

const Conditions = () => {
  useAddress();
  return (
    <section>
      <h3>The phone</h3>
      {ROWS.map(([name, label]) => (
        <label key={name} className="row">
          {label}
          <select
            value={choice(name)}
            onChange={({ target }) =>
              setParameter(name, target.selectedIndex > 0 ? target.value : '')
            }
          >
            {CHOICES[name].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
};

export default Conditions;
