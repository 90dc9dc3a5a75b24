import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { colors, sizes } from '@/constants/theme';
import { useQueue } from '@/hooks/queue/useQueue';
import { useSignOut } from '@/hooks/session/useSignOut';
import { formatCount } from '@/lib/formatting';

export function SignOutRow({ tabIndex }: Pick<ListRowProps, 'tabIndex'>) {
  const signOut = useSignOut();
  const waitingCount = useQueue().items.length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title="Sign out"
          titleColor={colors.danger}
          leading={<IconTile icon="log-out-outline" tone="danger" size={sizes.menuIcon} />}
          hasChevron={false}
          tabIndex={tabIndex}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title="Sign out?"
        message="Customer details are removed from this phone. You will need a connection to sign in again."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {waitingCount > 0 ? (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={`${formatCount(waitingCount, 'collection is', 'collections are')} waiting to sync.`}
            message={`${waitingCount === 1 ? 'It is' : 'They are'} safe on this phone and will be sent even after you sign out.`}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
