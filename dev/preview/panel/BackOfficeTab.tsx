import { useState, type ReactElement } from 'react';
import { killApp } from '../../standIns/device';
import { erasePhone } from '../erasePhone';
import type { OverviewTask } from '../protocol';
import { Card, EntryList, Select } from './controls';
import { formatTime } from './formatTime';
import { usePanel } from './PanelContext';

function AssignCard({ workerId }: { workerId: string }): ReactElement {
  const { overview, sendCommand } = usePanel();
  const [chosenId, setChosenId] = useState('');
  const [startsInMinutes, setStartsInMinutes] = useState(0);
  const { properties } = overview;
  const propertyId =
    (properties.find(({ id }) => id === chosenId) ?? properties[0])?.id ?? '';

  return (
    <Card title="New task" icon="plus-circle-outline">
      <Select
        label="Property"
        options={properties.map(({ id, name }) => [id, name])}
        value={propertyId}
        onChange={setChosenId}
      />
      <Select
        label="Starts"
        options={[
          [0, 'Now'],
          [180, 'In 3 hours'],
          [1440, 'Tomorrow'],
        ]}
        value={startsInMinutes}
        onChange={setStartsInMinutes}
      />
      <button
        className="button button-primary"
        disabled={!propertyId || !workerId}
        onClick={() =>
          void sendCommand({
            type: 'assign',
            workerId,
            propertyId,
            startsInMinutes,
          })
        }
      >
        Assign task
      </button>
    </Card>
  );
}

function TaskActions({ task }: { task: OverviewTask }): ReactElement {
  const { overview, sendCommand } = usePanel();
  const taskId = task.id;
  return (
    <>
      <button
        className="button"
        onClick={() =>
          void sendCommand({ type: 'reschedule', taskId, shiftMinutes: 60 })
        }
      >
        1 h later
      </button>
      <select
        className="button"
        aria-label="Reassign"
        value=""
        onChange={({ target }) =>
          void sendCommand({ type: 'reassign', taskId, workerId: target.value })
        }
      >
        <option value="" disabled>
          Reassign
        </option>
        {overview.workers
          .filter(({ id }) => id !== task.workerId)
          .map(({ id, displayName }) => (
            <option key={id} value={id}>
              {displayName}
            </option>
          ))}
      </select>
      <button
        className="button button-danger"
        onClick={() => void sendCommand({ type: 'cancel', taskId })}
      >
        Cancel
      </button>
    </>
  );
}

export function BackOfficeTab(): ReactElement {
  const { device, state, overview, sendCommand } = usePanel();
  const [chosenId, setChosenId] = useState(state.credentials?.workerId);
  const { workers, tasks } = overview;
  const worker = workers.find(({ id }) => id === chosenId) ?? workers[0];
  const workerId = worker?.id ?? '';

  async function resetEverything(): Promise<void> {
    // eslint-disable-next-line no-alert -- This page runs only in a browser.
    if (confirm('Erase the database and the phone, and seed again?')) {
      killApp(device);
      await sendCommand({ type: 'reseed' });
      await erasePhone(device);
    }
  }

  return (
    <>
      <Card title="Team" icon="account-group-outline">
        <Select
          label="Worker"
          options={workers.map(({ id, displayName }) => [id, displayName])}
          value={workerId}
          onChange={setChosenId}
        />
        <p className="hint">
          Signs in as {worker?.email}. Every action here is plain SQL, like the
          real back office’s.
        </p>
        <button
          className="button button-danger"
          onClick={() => void resetEverything()}
        >
          Erase everything and re-seed
        </button>
      </Card>
      <AssignCard workerId={workerId} />
      <Card title="Unfinished tasks" icon="clipboard-text-outline" isWide>
        <EntryList
          entries={tasks
            .filter(task => task.workerId === workerId)
            .map(task => ({
              title: task.propertyName,
              detail: `${formatTime(task.windowStart)} · ${task.status.replace('_', ' ')}`,
              actions: <TaskActions task={task} />,
            }))}
          emptyText="None for this worker"
        />
      </Card>
    </>
  );
}
