import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {ColorName} from '../constants/theme';
import {getDisplayName} from '../utils/helpers/memberDisplay';
import {AppText} from './AppText';
import {Avatar, type AvatarMember} from './Avatar';
import {Icon, type IconName} from './Icon';

const ROW_CLASS = 'min-h-13 flex-row items-center gap-3 py-2.5';

interface RowProps {
  children: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

/** A row of a RowCard. With `onPress` it is a button. */
export function Row({children, onPress, hasChevron = true}: RowProps) {
  if (!onPress) {
    return <View className={ROW_CLASS}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}>
      {children}
      {hasChevron && <Icon name="chevronRight" size={16} color="secondary" />}
    </Pressable>
  );
}

interface MenuRowProps extends Omit<RowProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  accessory?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  color,
  accessory,
  ...rowProps
}: MenuRowProps) {
  return (
    <Row {...rowProps}>
      <Icon name={icon} size={22} color={color} />
      <AppText color={color} className="flex-1">
        {label}
      </AppText>
      {accessory}
    </Row>
  );
}

interface MemberLabelProps {
  member: AvatarMember;
  /** Replaces the member's name. */
  title?: string;
  subtitle?: string;
  /** Sits beside the name, or under it where the name would be cramped. */
  accessory?: ReactNode;
}

/** The avatar, name and subtitle, to be laid out in a row. */
export function MemberLabel({
  member,
  title,
  subtitle,
  accessory,
}: MemberLabelProps) {
  return (
    <>
      <Avatar member={member} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-28">
          <AppText variant="strong" numberOfLines={2}>
            {title ?? getDisplayName(member)}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
    </>
  );
}

export function MemberRow({
  onPress,
  hasChevron,
  ...labelProps
}: MemberLabelProps & Omit<RowProps, 'children'>) {
  return (
    <Row onPress={onPress} hasChevron={hasChevron}>
      <MemberLabel {...labelProps} />
    </Row>
  );
}
