import { createPressDispatcher } from '../../src/native/adapters/pressDispatcher';

describe('createPressDispatcher', () => {
  it('delivers an early press to the first subscriber only', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();

    dispatcher.dispatch('offer-1');
    dispatcher.subscribe(listener)();
    dispatcher.subscribe(listener);

    expect(listener.mock.calls).toEqual([['offer-1']]);
  });

  it('ignores a second report of the same press', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatch('offer-1');
    dispatcher.dispatch('offer-1');

    expect(listener.mock.calls).toEqual([['offer-1']]);
  });

  it('delivers a press on a notification that was displayed again', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatch('offer-1');
    dispatcher.reset('offer-1');
    dispatcher.dispatch('offer-1');

    expect(listener.mock.calls).toEqual([['offer-1'], ['offer-1']]);
  });
});
