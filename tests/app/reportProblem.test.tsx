import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  cancelAllTasks,
  confirmDialog,
  openSyncStatus,
  renderTaskDetail,
  setNetwork,
} from '../support/photoScreens';
import { createRefusal } from '../support/scriptedServer';
import { openTask } from '../support/taskScreens';

const REPORT_ROUTE = 'POST /tasks/:id/reports';
const SEND_LABEL = 'Send to coordinator';

async function renderReportScreen() {
  const app = await renderTaskDetail();
  await pressButton('Report a problem');
  return app;
}

async function fillForm(category = 'Needs repair', description = 'Loose tap') {
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: category })),
  );
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Describe it'), description),
  );
}

async function markUrgent() {
  await act(async () =>
    fireEvent(screen.getByRole('switch'), 'valueChange', true),
  );
}

describe('validation', () => {
  it('asks for a category', async () => {
    const app = await renderReportScreen();

    await pressButton(SEND_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Choose what you found/,
    );
    expect(app.server.getRequests(REPORT_ROUTE)).toEqual([]);
  });

  it('asks for a description of "Other"', async () => {
    const app = await renderReportScreen();
    await fillForm('Other', '  ');

    await pressButton(SEND_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Describe the problem/);
    expect(app.server.getRequests(REPORT_ROUTE)).toEqual([]);
  });

  it('offers no sixth photo', async () => {
    await renderReportScreen();

    for (let photoCount = 0; photoCount < 5; photoCount += 1) {
      await pressButton('Take photo');
    }

    expect(screen.getByText(/The limit is 5 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe('the draft', () => {
  it('survives a restart with its text and photos', async () => {
    const app = await renderReportScreen();
    await fillForm();
    await pressButton('Take photo');

    await app.restartApp();
    await openTask();
    await pressButton('Report a problem');

    expect(screen.getByRole('radio', { name: 'Needs repair' })).toBeChecked();
    expect(screen.getByLabelText('Describe it')).toHaveDisplayValue(
      'Loose tap',
    );
    expect(screen.getByLabelText('Problem photo 1')).toBeOnTheScreen();
  });

  it('is marked as not sent on its task', async () => {
    await renderReportScreen();
    await fillForm();

    await pressButton('Back');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('is offered again before Complete is confirmed', async () => {
    await renderReportScreen();
    await fillForm();
    await pressButton('Back');
    await pressButton('Complete');

    await pressButton(/Not sent yet/);

    expect(screen.getByLabelText('Describe it')).toHaveDisplayValue(
      'Loose tap',
    );
  });

  it('loses a photo that is deleted in the viewer', async () => {
    await renderReportScreen();
    await pressButton('Take photo');
    await pressButton('Problem photo 1');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: SEND_LABEL })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Problem photo 1')).toBeNull();
  });

  it('is discarded after confirmation', async () => {
    const app = await renderReportScreen();
    await fillForm();

    await pressButton('Discard report');
    await pressButton('Discard');

    expect(app.session.drafts.getState()).toEqual({});
  });

  it('stays on screen when the disk is full', async () => {
    const app = await renderReportScreen();
    await act(async () => app.device.setState({ isDiskFull: true }));
    await fillForm();

    await pressButton(SEND_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText('Describe it')).toHaveDisplayValue(
      'Loose tap',
    );
  });

  it('can be reopened from the sync status after its task was cancelled', async () => {
    const app = await renderReportScreen();
    await fillForm();
    await pressButton('Back');
    await cancelAllTasks(app);
    await openSyncStatus();

    await pressButton(/Task no longer on your list/);

    expect(screen.getByLabelText('Describe it')).toHaveDisplayValue(
      'Loose tap',
    );
  });
});

describe('sending', () => {
  it('sends the fields once for a double tap', async () => {
    const app = await renderReportScreen();
    await fillForm();
    await markUrgent();
    const button = screen.getByRole('button', { name: SEND_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
    expect(app.server.getRequests(REPORT_ROUTE)).toMatchObject([
      {
        body: {
          category: 'needs_repair',
          description: 'Loose tap',
          urgent: true,
        },
      },
    ]);
  });

  it('says that an urgent report made offline is not sent yet', async () => {
    await setNetwork(await renderReportScreen(), 'airplane');
    await fillForm();
    await markUrgent();

    await pressButton(SEND_LABEL);

    expect(screen.getByText('Saved, not sent yet')).toBeOnTheScreen();
    expect(screen.getByText(/call your coordinator/)).toBeOnTheScreen();
  });

  it('works after the task was cancelled while the form is open', async () => {
    const app = await renderReportScreen();
    await fillForm();
    await cancelAllTasks(app);
    expect(screen.getByText(/You can still send the report/)).toBeOnTheScreen();

    await pressButton(SEND_LABEL);

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  it('lists the report on its task', async () => {
    await renderReportScreen();
    await fillForm();
    await pressButton(SEND_LABEL);

    await pressButton('Done');

    expect(screen.getByText('Loose tap')).toBeOnTheScreen();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('keeps a refused report until it is discarded', async () => {
    const app = await renderReportScreen();
    app.server.setRoute(REPORT_ROUTE, () =>
      createRefusal(422, 'invalid_request'),
    );
    await fillForm();
    await pressButton(SEND_LABEL);
    await screen.findByText('Not everything was sent');
    await pressButton('Back');
    expect(screen.getByText(/It wasn't accepted/)).toBeOnTheScreen();

    await pressButton('Discard');
    await confirmDialog('Discard');

    expect(screen.queryByText('Loose tap')).toBeNull();
  });
});
