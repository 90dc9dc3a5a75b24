import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color={colors.secondary}>{message}</Text>
      {children}
    </BottomSheet>
  );
}
