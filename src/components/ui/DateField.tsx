import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";

import { dayOf, fullDate } from "@/lib/time/format";
import { useToday } from "@/lib/time/useClock";

import { FieldFrame, fieldStyles, type FieldText } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

/** The value is a calendar day as YYYY-MM-DD, in no time zone. */
export type DateFieldProps = FieldText & {
  value: string | null;
  onChange: (day: string | null) => void;
};

export function DateField({ value, onChange, ...text }: DateFieldProps): ReactNode {
  const [wheels, setWheels] = useState(false);
  const today = useToday();
  const picker = {
    mode: "date" as const,
    // At noon, no change of the clocks can move it to another day.
    value: dayjs(value ?? today)
      .hour(12)
      .toDate(),
    onValueChange: (_: unknown, date: Date): void => onChange(dayOf(date)),
  };

  function open(): void {
    if (Platform.OS === "android") return DateTimePickerAndroid.open(picker);
    // The wheels report nothing until they move, so the day they show is taken at once.
    onChange(value ?? today);
    setWheels(!wheels || !value);
  }

  return (
    <FieldFrame {...text}>
      <View style={[fieldStyles.box, text.error ? fieldStyles.wrong : null]}>
        <Icon name="calendar-outline" size={18} />
        <Tap
          aria-label={`${text.label}: ${value ? fullDate(value) : "not set"}`}
          onPress={open}
          style={layout.fill}
        >
          <Txt kind="lead" color={value ? "text" : "muted"}>
            {value ? fullDate(value) : "Choose a date"}
          </Txt>
        </Tap>
        {value ? (
          <View style={fieldStyles.corner}>
            <IconButton icon="close" label={`Clear ${text.label}`} onPress={() => onChange(null)} />
          </View>
        ) : null}
      </View>
      {wheels && value ? (
        <DateTimePicker {...picker} display="spinner" themeVariant="light" testID="wheels" />
      ) : null}
    </FieldFrame>
  );
}
