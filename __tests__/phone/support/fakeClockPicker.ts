import { useEffect } from 'react';

/** The system's date or time picker. Opening it again resets what the user has turned it to. */
export const clockPicker = {
  props: null,
  turnedTo: null,
  turn(date) {
    clockPicker.turnedTo = date;
  },
  /** Android's OK. On iOS the app draws its own Done. */
  confirm() {
    const { props, turnedTo } = clockPicker;
    clockPicker.props = null;
    props.onValueChange({}, turnedTo);
  },
};

function open(props) {
  Object.assign(clockPicker, { props, turnedTo: props.value });
}

/** The library's Android component opens the dialog anew whenever a handler changes. */
function DateTimePicker({ value, onValueChange }) {
  useEffect(() => open({ value, onValueChange }), [value, onValueChange]);
  return null;
}

export const library = {
  __esModule: true,
  default: DateTimePicker,
  DateTimePickerAndroid: { open },
};
