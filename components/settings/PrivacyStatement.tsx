import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { sizes } from '@/constants/theme';

const STATEMENTS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'document-text',
    title: 'What is collected',
    subtitle:
      'Your name and e-mail; customers’ personal and business details, ID documents and photos; their transactions; and where you collect cash or onboard a merchant.',
  },
  {
    icon: 'lock-closed',
    title: 'Encrypted in transit',
    subtitle: 'Everything is encrypted on its way between this phone and the bank.',
  },
  {
    icon: 'eye-off',
    title: 'Never shared',
    subtitle: 'It goes only to your bank. No data is shared with third parties.',
  },
];

export function PrivacyStatement() {
  return (
    <ListGroup>
      {STATEMENTS.map(({ icon, ...text }) => (
        <ListRow
          key={icon}
          {...text}
          leading={<IconTile icon={icon} tone="neutral" size={sizes.menuIcon} />}
        />
      ))}
    </ListGroup>
  );
}
