import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { extractDigits } from '@/lib/text';

interface DateFieldProps {
  label: string;
  /** Empty, or `YYYY-MM-DD` as far as it was typed. Validate it with `isValidCalendarDate`. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

interface DateParts {
  day: string;
  month: string;
  year: string;
}

function splitDate(value: string): DateParts {
  const [year = '', month = '', day = ''] = value.split('-');
  return { day, month, year };
}

function joinDate({ day, month, year }: DateParts): string {
  if (!day && !month && !year) return '';
  return [year, month && month.padStart(2, '0'), day && day.padStart(2, '0')].join('-');
}

export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  // The draft keeps "3" on screen while the value already holds "03".
  const [draft, setDraft] = useState(() => splitDate(value));
  const parts = joinDate(draft) === value ? draft : splitDate(value);

  function changePart(part: keyof DateParts, text: string): void {
    const nextParts = { ...parts, [part]: extractDigits(text) };
    setDraft(nextParts);
    onChange(joinDate(nextParts));
    if (part === 'day' && nextParts.day.length === 2) monthRef.current?.focus();
    if (part === 'month' && nextParts.month.length === 2) yearRef.current?.focus();
  }

  function getPartProps(part: keyof DateParts, placeholder: string): TextFieldProps {
    return {
      label: `${label}, ${part}`,
      isLabelHidden: true,
      isInvalid: Boolean(error),
      placeholder,
      maxLength: placeholder.length,
      inputMode: 'numeric',
      selectTextOnFocus: true,
      value: parts[part],
    };
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <View style={styles.shortPart}>
          <TextField {...getPartProps('day', 'DD')} onChangeText={(text) => changePart('day', text)} />
        </View>
        <View style={styles.shortPart}>
          <TextField
            ref={monthRef}
            {...getPartProps('month', 'MM')}
            onChangeText={(text) => changePart('month', text)}
          />
        </View>
        <View style={styles.longPart}>
          <TextField
            ref={yearRef}
            {...getPartProps('year', 'YYYY')}
            onChangeText={(text) => changePart('year', text)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortPart: { flex: 2 },
  longPart: { flex: 3 },
});
