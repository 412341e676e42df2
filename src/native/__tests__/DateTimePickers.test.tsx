import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DAY, HOUR } from '../../../domain/time';
import { DateTimeDialogs, DateTimeWheels } from '../DateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const NOON = Date.UTC(2027, 5, 12, 12);
const props = {
  value: NOON,
  min: NOON,
  max: NOON + 7 * DAY,
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const choose = at => dialog().onValueChange({}, new Date(at));

beforeEach(() => jest.clearAllMocks());

test("turning iOS's wheels reports the time", () => {
  render(<DateTimeWheels {...props} />);
  fireEvent(screen.root, 'valueChange', {}, new Date(NOON + HOUR));
  expect(props.onChange).toHaveBeenCalledWith(NOON + HOUR);
});

describe("Android's dialogs", () => {
  beforeEach(() => {
    render(<DateTimeDialogs {...props} />);
  });

  test('ask for a time on the day that was chosen', () => {
    choose(NOON + DAY);
    expect(dialog()).toMatchObject({ mode: 'time', value: new Date(NOON + DAY) });
  });

  test('report one time, and close', () => {
    choose(NOON + DAY);
    choose(NOON + DAY + HOUR);
    expect(props.onChange.mock.calls).toEqual([[NOON + DAY + HOUR]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('close with no change after %s', wayOut => {
    choose(NOON + DAY);
    dialog()[wayOut]();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('are not reset when the screen behind redraws', () => {
    screen.rerender(<DateTimeDialogs {...props} min={NOON + 1} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
