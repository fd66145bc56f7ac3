import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({children, className = ''}: CardProps) {
  return (
    <View className={`rounded-card bg-surface p-4 ${className}`}>
      {children}
    </View>
  );
}

function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between each two. */
export function RowCard({children}: {children: ReactNode}) {
  return (
    <View className="rounded-card bg-surface px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowCardSliceProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that, with the other rows, looks like a RowCard. */
export function RowCardSlice({index, rowCount, children}: RowCardSliceProps) {
  const topClass = index === 0 ? 'rounded-t-card' : '';
  const bottomClass = index === rowCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`bg-surface px-4 ${topClass} ${bottomClass}`}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
