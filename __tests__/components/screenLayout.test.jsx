import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionBar } from '../../src/components/ActionBar';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { ScreenHeader } from '../../src/components/ScreenHeader';
import { ScrollScreen } from '../../src/components/ScrollScreen';
import { SearchField } from '../../src/components/SearchField';
import { TabHeader } from '../../src/components/TabHeader';
import { TextField } from '../../src/components/TextField';
import { ToastProvider } from '../../src/context/ToastContext';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function PhoneWrapper({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

const renderOnPhone = element => render(element, { wrapper: PhoneWrapper });

/** The values of the style `property` on `element` and its ancestors. */
function listStyleValues(element, property) {
  if (!element) {
    return [];
  }
  const style =
    typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return [
    style?.[property],
    ...listStyleValues(element.parent, property),
  ].filter(value => value !== undefined);
}

describe('safe areas', () => {
  it.each([
    ['ScreenHeader', <ScreenHeader title="Text" />],
    ['TabHeader', <TabHeader title="Text" />],
  ])('%s clears the status bar', (_name, element) => {
    renderOnPhone(element);
    const paddings = listStyleValues(screen.getByText('Text'), 'paddingTop');
    expect(Math.max(...paddings)).toBeGreaterThanOrEqual(INSETS.top);
  });

  it.each([
    ['ActionBar', <ActionBar note="Text" />],
    ['BottomSheet', <BottomSheet isVisible title="Text" />],
  ])('%s clears the home bar', (_name, element) => {
    renderOnPhone(element);
    const paddings = listStyleValues(screen.getByText('Text'), 'paddingBottom');
    expect(Math.max(...paddings)).toBeGreaterThan(INSETS.bottom);
  });
});

it('closes a sheet on Android’s back button', () => {
  const onClose = jest.fn();
  renderOnPhone(<BottomSheet isVisible title="Farm" onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('keyboard offset', () => {
  function measureBottomOffset({ fontScale, actionBarHeight }) {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    renderOnPhone(
      <Screen>
        <ScrollScreen />
        <ActionBar note="Note" />
      </Screen>,
    );
    fireEvent(screen.getByText('Note'), 'layout', {
      nativeEvent: { layout: { height: actionBarHeight + INSETS.bottom } },
    });
    const { bottomOffset } = screen.UNSAFE_getByType(ScrollView).props;
    screen.unmount();
    return bottomOffset;
  }

  it('leaves room for an error above a tall ActionBar', () => {
    expect(measureBottomOffset({ fontScale: 1, actionBarHeight: 140 })).toBe(
      196,
    );
  });

  it('doubles the room for the error at font scale 2', () => {
    expect(measureBottomOffset({ fontScale: 2, actionBarHeight: 140 })).toBe(
      252,
    );
  });
});

describe('font scale', () => {
  it.each([
    ['Button', <Button label="Text" />],
    ['Chip', <Chip label="Text" />],
    ['ListRow', <ListRow title="Text" />],
  ])('%s has no fixed height', (_name, element) => {
    renderOnPhone(element);
    expect(listStyleValues(screen.getByText('Text'), 'height')).toEqual([]);
  });

  it.each([
    ['TextField', <TextField label="Text" />],
    ['SearchField', <SearchField label="Text" />],
  ])('%s has no fixed height', (_name, element) => {
    renderOnPhone(element);
    expect(listStyleValues(screen.getByLabelText('Text'), 'height')).toEqual(
      [],
    );
  });
});
