import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { TextField } from './TextField';

const showKeyboard = (screenY: number) =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }));
const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

afterEach(() => {
  hideKeyboard();
  jest.clearAllMocks();
});

describe('KeyboardAvoidingContainer', () => {
  /** Renders a container that ends at y = 800, with a bottom inset of 34. */
  function renderContainer() {
    jest.mocked(View.prototype.measure).mockImplementation((report) => report(0, 0, 400, 740, 0, 60));
    render(
      <KeyboardAvoidingContainer bottomInset={34} testID="container">
        <View />
      </KeyboardAvoidingContainer>,
    );
    fireEvent(screen.getByTestId('container'), 'layout');
    return screen.getByTestId('container');
  }

  it('pads the covered height, less the bottom inset', () => {
    const container = renderContainer();

    showKeyboard(500);

    expect(container).toHaveStyle({ paddingBottom: 266 });
  });

  it('avoids a keyboard that was open before it mounted', () => {
    showKeyboard(500);

    expect(renderContainer()).toHaveStyle({ paddingBottom: 266 });
  });

  it('removes the padding when the keyboard hides', () => {
    const container = renderContainer();
    showKeyboard(500);

    hideKeyboard();

    expect(container).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('FormScrollView', () => {
  /** Focuses a 50 pt field at `fieldTop` in a 300 pt viewport. */
  function focusField(fieldTop: number) {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, report) => report(0, fieldTop, 400, 50));
    render(
      <FormScrollView testID="form">
        <TextField label="Fat" value="" />
      </FormScrollView>,
    );
    // Jest's ScrollView mock does not attach `innerViewRef`.
    screen.getByTestId('form').props.innerViewRef.current = {};
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
    fireEvent(screen.getByLabelText('Fat'), 'focus');
  }

  it('scrolls a covered field above the keyboard', () => {
    focusField(400);

    showKeyboard(500);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 186 });
  });

  it('does not scroll for a visible field', () => {
    focusField(100);

    showKeyboard(500);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
