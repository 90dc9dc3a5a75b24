import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';

export function AgentIdentity() {
  const agent = useAgent();
  return (
    <View style={styles.identity}>
      <Avatar name={agent.name} size={56} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={3}>
          {agent.name}
        </Text>
        <Pill tone="brand" label={agent.role === 'supervisor' ? 'Supervisor' : 'Field agent'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: spacing.xs },
});
