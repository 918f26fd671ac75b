import type { ReactElement } from 'react';
import { WORKERS } from '../../seed/workers';
import { Icon } from '../Icon';
import { CopyButton } from './controls';
import { usePanel } from './PanelContext';

function SignInSteps(): ReactElement {
  const { overview } = usePanel();
  const code = overview.messages.find(
    ({ signInCode }) => signInCode,
  )?.signInCode;
  return (
    <ol>
      <li>
        <p>Enter this e-mail in the app and tap Send code</p>
        <CopyButton text={WORKERS.ines.email} />
      </li>
      <li aria-live="polite">
        <p>Enter the code that the server e-mails</p>
        {code ? (
          <CopyButton text={code} />
        ) : (
          <span className="guide-waiting">It will appear here</span>
        )}
      </li>
    </ol>
  );
}

export function Guide(): ReactElement {
  const { overview, state } = usePanel();
  const worker = overview.workers.find(
    ({ id }) => id === state.credentials?.workerId,
  );
  return (
    <section className="guide" aria-label="Get started">
      {worker ? (
        <div className="guide-signed-in">
          <Icon name="check-circle" />
          <div>
            <strong>Signed in as {worker.displayName}</strong>
            <p className="hint">
              Open an accepted task and tap Open access. Then work in airplane
              mode, or assign a task from the back office.
            </p>
          </div>
        </div>
      ) : (
        <SignInSteps />
      )}
    </section>
  );
}
