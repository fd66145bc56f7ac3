import {RowListSkeleton, Skeleton} from '../../../components/Skeleton';

export function BoardSkeleton() {
  return (
    <>
      <Skeleton className="h-[200px] rounded-hero" />
      <RowListSkeleton rowCount={6} />
    </>
  );
}
