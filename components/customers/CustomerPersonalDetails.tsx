import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/lib/api/types';
import { ID_TYPE_LABELS } from '@/lib/submissions/labels';

interface CustomerPersonalDetailsProps {
  idNumber: string | null;
  details: Schemas['CustomerDetails'];
}

export function CustomerPersonalDetails({ idNumber, details }: CustomerPersonalDetailsProps) {
  const { formatCalendarDate, formatDate } = useFormatters();
  return (
    <>
      <SectionHeader title="Details" />
      <ListGroup>
        <DetailRow label={ID_TYPE_LABELS[details.idType]} value={idNumber} />
        <DetailRow label="Date of birth" value={formatCalendarDate(details.dateOfBirth)} />
        <DetailRow label="Address" value={details.address} />
        {details.email ? <DetailRow label="E-mail" value={details.email} /> : null}
        <DetailRow label="Customer since" value={formatDate(details.createdAt)} />
      </ListGroup>
    </>
  );
}
