import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../utils/hooks/useAnnouncement';
import {AppText} from '../AppText';

export interface FieldFrameProps {
  label: string;
  /** Text at the right of the label, such as "Optional". */
  labelNote?: string;
  /** Text under the field. An error replaces it. */
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldFrame({
  label,
  labelNote,
  hint,
  error,
  className = '',
  children,
}: FieldFrameProps & {children: ReactNode}) {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row justify-between gap-2">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {labelNote ? (
          <AppText variant="label" color="secondary">
            {labelNote}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The padding shrinks as the border thickens, so the content does not move. */
export function getFieldBoxClass({
  hasError = false,
  isFocused = false,
}): string {
  const boxClass =
    'min-h-13 flex-row items-center gap-2.5 rounded-field bg-surface';
  if (hasError) {
    return `${boxClass} border-2 border-danger px-[15px]`;
  }
  if (isFocused) {
    return `${boxClass} border-2 border-foreground px-[15px]`;
  }
  return `${boxClass} border border-border px-4 py-px`;
}
