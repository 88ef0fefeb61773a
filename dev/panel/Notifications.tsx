import { useSyncExternalStore } from 'react';
import type { BrowserServices } from '../browser/services';

const { format } = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

const Notifications = ({ notifier }: Pick<BrowserServices, 'notifier'>) => {
  useSyncExternalStore(notifier.state.subscribe, notifier.state.get);
  const pending = notifier.pending();
  return (
    <section>
      <h3>Pending notifications ({pending.length})</h3>
      <ul>
        {pending.map(({ id, at, title, body }) => (
          <li key={id} className="row">
            <div>
              {title}
              <p>{body}</p>
              <p>{format(at)}</p>
            </div>
            <button
              aria-label={`Fire: ${title}`}
              onClick={() => notifier.fire(id)}
            >
              Fire
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
};

export default Notifications;
