import {Image, Text, View} from 'react-native';
import type {MemberSummary} from '../services/types';
import {getAvatarColor, getInitials} from '../utils/helpers/memberDisplay';
import {Icon} from './Icon';

export type AvatarMember = Pick<MemberSummary, 'id' | 'name' | 'photoUrl'>;

interface AvatarProps {
  member: AvatarMember;
  size?: number;
}

/** The initials lie under the photo, so they show while it loads or if it cannot. */
export function Avatar({member, size = 44}: AvatarProps) {
  const initials = getInitials(member.name);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: getAvatarColor(member.id),
      }}>
      {initials ? (
        <Text
          allowFontScaling={false}
          className="font-poppins-semibold text-on-avatar"
          style={{fontSize: size * 0.36}}>
          {initials}
        </Text>
      ) : (
        <Icon name="flag" size={size * 0.45} color="on-avatar" />
      )}
      {member.photoUrl !== null && (
        <Image
          key={member.photoUrl}
          source={{uri: member.photoUrl}}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
