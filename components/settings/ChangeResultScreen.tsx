import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';

interface ChangeResultScreenProps {
  title: string;
  subtitle: string;
  onDone(): void;
}

export function ChangeResultScreen({ title, subtitle, onDone }: ChangeResultScreenProps) {
  return (
    <Screen contentStyle={styles.content} footer={<Button label="Done" onPress={onDone} />}>
      <ResultHeader icon="checkmark-circle" title={title} subtitle={subtitle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
