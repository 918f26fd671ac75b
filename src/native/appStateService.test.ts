import { describeEachPlatform } from '../../tests/native/platforms';
import { AppState } from 'react-native';
import { createAppStateService } from './appStateService';

describeEachPlatform(() => {
  it.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('reports the state %s as %s', (state, expected) => {
    const service = createAppStateService();
    const handler = jest.fn();
    service.onChange(handler);

    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);

    expect(service.getStatus()).toBe(expected);
    expect(handler.mock.calls).toEqual([[expected]]);
  });

  it('removes the listener on unsubscribe', () => {
    createAppStateService().onChange(jest.fn())();
    expect(
      AppState.addEventListener.mock.results.at(-1).value.remove,
    ).toHaveBeenCalled();
  });
});
