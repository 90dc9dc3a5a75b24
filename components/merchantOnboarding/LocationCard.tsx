import { ActivityIndicator } from 'react-native';

import { OpenSettingsButton } from '@/components/forms/OpenSettingsButton';
import { RemedyCard } from '@/components/forms/RemedyCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { ShopLocation } from '@/hooks/forms/useShopLocation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Position } from '@/lib/adapters';
import { formatAccuracy, POOR_ACCURACY_METRES } from '@/lib/forms/shopLocation';
import { formatCoordinates } from '@/lib/submissions/labels';

const FAILURE_NOTICES = {
  denied: {
    icon: 'lock-closed',
    title: 'Location access is off',
    message: 'The bank needs to know where the shop is. Allow location in Settings, then come back.',
  },
  switchedOff: {
    icon: 'navigate',
    title: 'Location is switched off',
    message: 'Switch on Location in the phone’s quick settings, or under Settings, then try again.',
  },
  noFix: {
    icon: 'locate',
    title: 'No GPS signal',
    message: 'Step outside, away from roofs and tall buildings, then try again.',
  },
} as const;

interface LocationCardProps {
  position: Position | null;
  location: ShopLocation;
}

function FoundPosition({ position, onUpdate }: { position: Position; onUpdate(): void }) {
  const accuracy = formatAccuracy(position);
  useAnnouncement(accuracy);
  return (
    <>
      <ListGroup>
        <ListRow
          title={accuracy}
          subtitle={formatCoordinates(position)}
          leading={<IconTile icon="location" tone="success" />}
          trailing={<IconButton icon="refresh" label="Update location" onPress={onUpdate} />}
        />
      </ListGroup>
      {(position.accuracyMetres ?? 0) > POOR_ACCURACY_METRES ? (
        <Banner
          tone="warning"
          message="This is only a rough position. Step outside and update it if you can."
        />
      ) : null}
    </>
  );
}

export function LocationCard({ position, location: { isLocating, failure, locateShop } }: LocationCardProps) {
  if (failure) {
    return (
      <>
        {position ? <FoundPosition position={position} onUpdate={locateShop} /> : null}
        <RemedyCard {...FAILURE_NOTICES[failure]}>
          <ButtonRow weights={[2, 3]}>
            <Button label="Try again" size="small" variant="secondary" onPress={locateShop} />
            {failure === 'noFix' ? null : <OpenSettingsButton />}
          </ButtonRow>
        </RemedyCard>
      </>
    );
  }
  if (position && !isLocating) return <FoundPosition position={position} onUpdate={locateShop} />;
  return (
    <ListGroup>
      <ListRow
        title="Finding the location…"
        subtitle="Stand at the shop’s entrance"
        leading={<IconTile icon="locate" />}
        trailing={<ActivityIndicator aria-hidden color={colors.secondary} />}
      />
    </ListGroup>
  );
}
