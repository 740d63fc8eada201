import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateField } from "@/components/ui/DateField";

test("the phone's own picker opens on the day, and gives back a day with no zone", async () => {
  const onChange = jest.fn();
  await render(<DateField label="Birth date" value="1990-05-01" onChange={onChange} />);
  await fireEvent.press(screen.getByLabelText("Birth date: 1 May 1990"));
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId("wheels").props;
  expect(picker.value).toEqual(new Date(1990, 4, 1, 12));

  picker.onValueChange({}, new Date(1991, 11, 31, 23, 59));
  await fireEvent.press(screen.getByLabelText("Clear Birth date"));
  expect(onChange.mock.calls.slice(-2)).toEqual([["1991-12-31"], [null]]);
});
