import { PickerField } from '@/components/ui/PickerField';
import { SelectField } from '@/components/ui/SelectField';
import { useBranchAgents } from '@/hooks/history/useBranchAgents';
import { getErrorMessage } from '@/lib/api/errorMessages';

interface AgentFilterFieldProps {
  agentId: string | null;
  onChange(agentId: string | null): void;
}

const FIELD_PROPS = { label: 'Agent', icon: 'id-card-outline' } as const;
const ANY_AGENT = { value: '', label: 'Any agent' };

export function AgentFilterField({ agentId, onChange }: AgentFilterFieldProps) {
  const { data: agents, error, refetch } = useBranchAgents(true);

  if (!agents) {
    return (
      <PickerField
        {...FIELD_PROPS}
        valueLabel={undefined}
        placeholder={error ? 'Tap to try again' : 'Loading agents…'}
        error={error ? getErrorMessage(error) : undefined}
        onPress={() => void refetch()}
      />
    );
  }
  const options = agents.map(({ id, name, isActive }) => ({
    value: id,
    label: name,
    description: isActive ? undefined : 'No longer active',
  }));
  return (
    <SelectField
      {...FIELD_PROPS}
      options={[ANY_AGENT, ...options]}
      value={agentId ?? ANY_AGENT.value}
      onChange={(value) => onChange(value || null)}
    />
  );
}
