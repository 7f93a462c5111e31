import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { clock, clockOffsetMs, setClock } from '../standIns/clock';
import { formatInstant } from './formatInstant';

const STEP_UNITS = ['hour', 'day', 'week', 'month'] as const;
const REFRESH_INTERVAL_MS = 1_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  const unsubscribe = clockOffsetMs.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function submitDateTime(form: FormData) {
  setClock(dayjs(String(form.get('dateTime'))).valueOf());
}

export function ClockSection() {
  const nowText = useSyncExternalStore(subscribeToClock, () =>
    formatInstant(clock.now()),
  );

  return (
    <section>
      <header>
        <h2>Clock</h2>
        <time className="muted">{nowText}</time>
      </header>
      <div className="actions">
        {STEP_UNITS.map(unit => (
          <button
            key={unit}
            onClick={() => setClock(dayjs(clock.now()).add(1, unit).valueOf())}
          >
            +1 {unit}
          </button>
        ))}
      </div>
      <form className="actions" action={submitDateTime}>
        <input
          required
          type="datetime-local"
          name="dateTime"
          max="2999-12-31T23:59"
          aria-label="Date and time"
        />
        <button>Set</button>
      </form>
      <button onClick={() => clockOffsetMs.set(0)}>Use the real time</button>
    </section>
  );
}
