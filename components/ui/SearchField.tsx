import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { colors, spacing } from '@/constants/theme';

interface SearchFieldProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isLoading?: boolean;
}

export function SearchField({ isLoading = false, ...props }: SearchFieldProps) {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      maxFontSizeMultiplier={1.15}
      trailing={
        <>
          {isLoading ? <ActivityIndicator aria-label="Searching" color={colors.secondary} /> : null}
          {props.value ? (
            <View style={styles.clear}>
              <IconButton
                variant="plain"
                icon="close-circle"
                label="Clear search"
                color={colors.secondary}
                onPress={() => props.onChangeText('')}
              />
            </View>
          ) : null}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
