import { SearchBar } from '@site-inspection/mobile/src/ui/search-bar';
import { Sheet } from '@site-inspection/mobile/src/ui/sheet';
import { SheetScrollView } from '@site-inspection/mobile/src/ui/sheet-scroll-view';
import { ErrorText } from '@site-inspection/mobile/src/ui/text-field';
import { TextSheet } from '@site-inspection/mobile/src/ui/text-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  type MeasureLayoutOnSuccessCallback,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { z } from 'zod';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0, bottom: 0 }) }));
jest.mock('@site-inspection/mobile/src/services/context', () => ({ useServices: () => ({}) }));

afterEach(() => {
  jest.clearAllMocks();
});

/** Focuses a field 100 high at `fieldTop`, shrinks the sheet's body to a height of 300, and returns its `scrollTo`. */
function shrinkSheetBody(fieldTop: number): unknown {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const field = {
    measureLayout: (_content: unknown, onSuccess: MeasureLayoutOnSuccessCallback) => onSuccess(0, fieldTop, 358, 100),
  };
  Object.assign(TextInput.State, { currentlyFocusedInput: () => field });
  render(<SheetScrollView>{null}</SheetScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return (scrollView.instance as { scrollTo: unknown }).scrollTo;
}

test('a field in a nested sheet never commits its previous value after a keystroke', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="sheets" onRender={onRender}>
      <Sheet title="New issue" onClose={jest.fn()}>
        <TextSheet title="Where?" label="Location" schema={z.string()} onSubmit={jest.fn()} onClose={jest.fn()} />
      </Sheet>
    </Profiler>,
  );
  const field = screen.getByLabelText('Location');
  const committedValues = new Set<unknown>();
  onRender.mockImplementation(() => committedValues.add(field.props.value));

  fireEvent.changeText(field, 'Roof');

  expect([...committedValues]).toEqual(['Roof']);
  onRender.mockReset();
});

test('on iOS, a sheet scrolls to the focused field that the keyboard covers', () => {
  expect(shrinkSheetBody(500)).toHaveBeenCalledWith({ y: 332, animated: false });
});

test('on iOS, a sheet does not scroll while the focused field is visible', () => {
  expect(shrinkSheetBody(40)).not.toHaveBeenCalled();
});

test('on iOS, an error is announced to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(<ErrorText message="Shape edges cross" />);

  expect(announceMessage).toHaveBeenCalledWith('Shape edges cross');
});

test('on Android, the back button cancels a search', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onCancel = jest.fn();
  render(<SearchBar placeholder="Search" value="" onChangeText={jest.fn()} onCancel={onCancel} />);

  addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onCancel).toHaveBeenCalledTimes(1);
});
