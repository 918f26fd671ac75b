import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner, StateMessage } from '.';
import { ThemeProvider } from '../../theme';

const announceText = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function renderWithTheme(element) {
  return render(element, { wrapper: ThemeProvider });
}

function listAnnouncements() {
  return announceText.mock.calls.map(([text]) => text);
}

beforeEach(() => announceText.mockClear());

describe('on iOS', () => {
  it('announces a state message once per change', () => {
    renderWithTheme(<StateMessage icon={null} title="Checking" />);

    screen.rerender(<StateMessage icon={null} title="Checking" />);
    screen.rerender(<StateMessage icon="key" title="Far" message="Move" />);

    expect(listAnnouncements()).toEqual(['Checking', 'Far\nMove']);
  });

  it('announces a banner unless isAnnounced is false', () => {
    renderWithTheme(
      <>
        <Banner icon="key" message="Offline" />
        <Banner icon="key" message="Notes" isAnnounced={false} />
      </>,
    );

    expect(listAnnouncements()).toEqual(['Offline']);
  });

  it('announces nothing from an unfocused screen', () => {
    renderWithTheme(
      <NavigationContext value={{ isFocused: () => false }}>
        <Banner icon="key" message="Offline" />
      </NavigationContext>,
    );

    expect(listAnnouncements()).toEqual([]);
  });
});

it('uses a live region instead of an announcement on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  renderWithTheme(<Banner icon="key" message="Offline" />);
  platform.restore();

  expect(screen.root).toHaveProp('aria-live', 'polite');
  expect(listAnnouncements()).toEqual([]);
});
