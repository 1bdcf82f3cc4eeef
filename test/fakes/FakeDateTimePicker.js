import { View } from 'react-native';

/** Fire `confirm` with a Date, or `dismiss`, on this view. */
export default function FakeDateTimePicker(pickerProps) {
  return <View testID="date-time-picker" {...pickerProps} />;
}
