import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

export function ForgotPasswordSheet(props: { isVisible: boolean; onClose(): void }) {
  return (
    <BottomSheet
      {...props}
      title="Forgot your password or PIN?"
      footer={<Button label="OK" onPress={props.onClose} />}
    >
      <Text>Ask your bank’s administrator to reset it. Your supervisor can put you in touch.</Text>
      <Text color={colors.secondary}>
        There is no reset by e-mail, so that nobody who gets into your mailbox can take over your account.
      </Text>
    </BottomSheet>
  );
}
