import { render } from '@testing-library/react-native';

import { createAndroidDatePicker, createIosDatePicker } from './datePicker';

const PICKED_DATE = new Date(2026, 0, 2);

function createProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 8),
    colorScheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('on Android', () => {
  function renderPicker() {
    const library = { open: jest.fn(), dismiss: jest.fn() };
    const { Picker } = createAndroidDatePicker(library);
    const props = createProps();
    return { library, props, Picker, view: render(<Picker {...props} />) };
  }

  it('opens the dialog once, however often it renders', () => {
    const { library, Picker, view } = renderPicker();
    view.rerender(<Picker {...createProps()} />);
    expect(library.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date', () => {
    const { library, props } = renderPicker();
    library.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes the dialog when it unmounts', () => {
    const { library, view } = renderPicker();
    view.unmount();
    expect(library.dismiss).toHaveBeenCalledWith('date');
  });
});

it("draws iOS wheels in the app's color scheme", () => {
  const NativePicker = jest.fn(() => null);
  const { Picker } = createIosDatePicker(NativePicker);
  render(<Picker {...createProps()} />);
  expect(NativePicker.mock.lastCall[0]).toMatchObject({ display: 'spinner', themeVariant: 'dark' });
});
