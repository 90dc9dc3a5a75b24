import { OpenSettingsButton } from '@/components/forms/OpenSettingsButton';
import { RemedyCard } from '@/components/forms/RemedyCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Permission } from '@/hooks/usePermission';

const NOTICES = {
  camera: {
    icon: 'camera',
    title: 'Camera access is off',
    message: 'This form needs photos. Allow the camera in Settings, then come back.',
  },
  photoLibrary: {
    icon: 'images',
    title: 'Photo access is off',
    message: 'To choose from this phone’s photos, allow Photos in Settings, then come back.',
  },
} as const;

interface PermissionNoticeProps {
  kind: keyof typeof NOTICES;
  permission: Permission;
}

/** Renders nothing unless `permission` is denied. */
export function PermissionNotice({ kind, permission }: PermissionNoticeProps) {
  if (!permission.isDenied) return null;
  return (
    <RemedyCard {...NOTICES[kind]}>
      <ButtonRow weights={[2, 3]}>
        {permission.canAskAgain ? (
          <Button label="Allow" size="small" variant="secondary" onPress={permission.requestPermission} />
        ) : null}
        <OpenSettingsButton />
      </ButtonRow>
    </RemedyCard>
  );
}
