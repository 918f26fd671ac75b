import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Modal } from 'react-native';
import {
  AppText,
  Button,
  ModalSheet,
  OptionSheet,
  Screen,
  ScreenErrorBoundary,
  SwitchRow,
} from '.';
import { ToastProvider } from '../../context/ToastContext';
import { useToast } from '../../hooks/useToast';
import { createI18n } from '../../i18n';
import { ThemeProvider } from '../../theme';

const Stack = createNativeStackNavigator();
const i18n = createI18n('en');

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ToastProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Test">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function renderInApp(element) {
  return render(element, { wrapper: Providers });
}

function ToastScreen({ isSheetOpen = false }) {
  const { showToast } = useToast();
  return (
    <Screen>
      <Button label="Show" onPress={() => showToast({ message: 'Saved' })} />
      <ModalSheet isVisible={isSheetOpen} title="Sheet" onClose={jest.fn()} />
    </Screen>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a toast', () => {
  it('is announced, shown once when repeated, and then dismissed', () => {
    renderInApp(<ToastScreen />);

    fireEvent.press(screen.getByText('Show'));
    fireEvent.press(screen.getByText('Show'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Saved',
    );
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    act(() => jest.advanceTimersByTime(5000));
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('is dismissed by a press', () => {
    renderInApp(<ToastScreen />);
    fireEvent.press(screen.getByText('Show'));

    fireEvent.press(screen.getByRole('alert'));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('moves into an open sheet, and back to the screen when it closes', () => {
    renderInApp(<ToastScreen />);
    fireEvent.press(screen.getByText('Show'));

    screen.rerender(<ToastScreen isSheetOpen />);

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(screen.getAllByText('Saved')).toEqual([sheet.getByText('Saved')]);
    screen.rerender(<ToastScreen />);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

it.each(['isBusy', 'isDisabled'])('a button with %s ignores a press', prop => {
  const onPress = jest.fn();
  renderInApp(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  fireEvent.press(screen.getByText('Save'));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});

it("a sheet closes on Android's back button", () => {
  const onClose = jest.fn();
  renderInApp(<ModalSheet isVisible title="Sheet" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('a switch row toggles on a press of its label', () => {
  const onValueChange = jest.fn();
  renderInApp(<SwitchRow label="Wi-Fi" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByText('Wi-Fi'));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

it('an option sheet closes and reports the chosen value', () => {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  const options = ['Home', 'Work'].map(label => ({ label, value: label }));
  renderInApp(
    <OptionSheet
      isVisible
      title="Calendar"
      options={options}
      selectedValue="Home"
      {...handlers}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(handlers.onSelect).toHaveBeenCalledWith('Work');
  expect(handlers.onClose).toHaveBeenCalled();
});

it('an error boundary reports a render error and recovers on Retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('render failed');
  const onError = jest.fn();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw error;
    }
    return <AppText>Recovered</AppText>;
  }
  renderInApp(
    <ScreenErrorBoundary onError={onError}>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
