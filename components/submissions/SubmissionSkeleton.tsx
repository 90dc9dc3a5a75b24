import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radii } from '@/constants/theme';

export function SubmissionSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={20} />
        <Skeleton width="75%" />
        <Skeleton height={60} radius={radii.tile} />
      </Card>
      <SkeletonList rowCount={4} />
    </>
  );
}
