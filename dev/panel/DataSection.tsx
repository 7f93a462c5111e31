import { requestedTask } from '../startupTasks';

function confirmReset() {
  if (confirm('Erase all Sumleaf data in this browser?')) {
    requestedTask.set('reset');
  }
}

export function DataSection() {
  return (
    <section>
      <h2>Data</h2>
      <div className="actions">
        <button
          className="primary"
          onClick={() => requestedTask.set('loadSampleBooks')}
        >
          Load sample books
        </button>
        <button onClick={confirmReset}>Reset</button>
      </div>
    </section>
  );
}
