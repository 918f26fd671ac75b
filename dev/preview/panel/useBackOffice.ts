import { useEffect, useState } from 'react';
import { BACK_OFFICE_PATH, type Command, type Overview } from '../protocol';

const POLL_INTERVAL_MS = 1000;
const EMPTY_OVERVIEW = { workers: [], properties: [], tasks: [], messages: [] };

export interface BackOfficeConnection {
  overview: Overview;
  errorMessage: string | null;
  sendCommand: (command: Command) => Promise<void>;
}

async function fetchOverview(init?: RequestInit): Promise<Overview> {
  const response = await fetch(BACK_OFFICE_PATH, init).catch(() => {
    throw new Error('The preview is not answering. Start it with npm run dev.');
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return (await response.json()) as Overview;
}

export function useBackOffice(): BackOfficeConnection {
  const [overview, setOverview] = useState<Overview>(EMPTY_OVERVIEW);
  const [pollError, setPollError] = useState<Error | null>(null);
  const [commandError, setCommandError] = useState<Error | null>(null);

  useEffect(() => {
    function pollOverview(): void {
      fetchOverview()
        .then(setOverview)
        .then(() => setPollError(null), setPollError);
    }
    pollOverview();
    const timer = setInterval(pollOverview, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    overview,
    errorMessage: (pollError ?? commandError)?.message ?? null,
    sendCommand: command =>
      fetchOverview({
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(command),
      })
        .then(setOverview)
        .then(() => setCommandError(null), setCommandError),
  };
}
