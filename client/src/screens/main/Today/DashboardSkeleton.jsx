import {HeroRow, Skeleton, SkeletonList} from '../../../components';
import {RADIUS} from '../../../constants';

/** Has the shape of a screen that opens with a HeroRow. */
export function DashboardSkeleton() {
  return (
    <>
      <HeroRow hero={<Skeleton height={160} radius={RADIUS.hero} />}>
        <Skeleton height={74} radius={RADIUS.card} />
        <Skeleton height={74} radius={RADIUS.card} />
      </HeroRow>
      <SkeletonList rowCount={4} />
    </>
  );
}
