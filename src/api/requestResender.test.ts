import { createRequestResender } from './requestResender';

it('resends a request at most three times', async () => {
  const resender = createRequestResender();
  const send = jest.fn(async signal => {
    resender.resendRequests();
    if (signal.aborted) {
      throw new Error('aborted');
    }
  });

  await resender.runRequest(send);

  expect(send).toHaveBeenCalledTimes(4);
});

it('does not resend a request that failed by itself', async () => {
  const send = jest.fn().mockRejectedValue(new Error('timeout'));

  await expect(createRequestResender().runRequest(send)).rejects.toThrow(
    'timeout',
  );

  expect(send).toHaveBeenCalledTimes(1);
});
