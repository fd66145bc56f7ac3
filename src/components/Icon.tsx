import Add from 'iconsax-react-native/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-native/dist/esm/ArrowSwapHorizontal';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import CalendarAdd from 'iconsax-react-native/dist/esm/CalendarAdd';
import CalendarRemove from 'iconsax-react-native/dist/esm/CalendarRemove';
import Call from 'iconsax-react-native/dist/esm/Call';
import Camera from 'iconsax-react-native/dist/esm/Camera';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import Danger from 'iconsax-react-native/dist/esm/Danger';
import DocumentUpload from 'iconsax-react-native/dist/esm/DocumentUpload';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import Export from 'iconsax-react-native/dist/esm/Export';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import Gallery from 'iconsax-react-native/dist/esm/Gallery';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import Location from 'iconsax-react-native/dist/esm/Location';
import Lock1 from 'iconsax-react-native/dist/esm/Lock1';
import Logout from 'iconsax-react-native/dist/esm/Logout';
import Magicpen from 'iconsax-react-native/dist/esm/Magicpen';
import Message from 'iconsax-react-native/dist/esm/Message';
import Notification from 'iconsax-react-native/dist/esm/Notification';
import People from 'iconsax-react-native/dist/esm/People';
import Profile2User from 'iconsax-react-native/dist/esm/Profile2User';
import ArrowRotateLeft from 'iconsax-react-native/dist/esm/ArrowRotateLeft';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import Send2 from 'iconsax-react-native/dist/esm/Send2';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-native/dist/esm/TickSquare';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import UserAdd from 'iconsax-react-native/dist/esm/UserAdd';
import UserEdit from 'iconsax-react-native/dist/esm/UserEdit';
import UserRemove from 'iconsax-react-native/dist/esm/UserRemove';
import {View} from 'react-native';
import type {ColorName} from '../constants/theme';
import {usePalette} from '../utils/hooks/usePalette';

const ICONS = {
  add: Add,
  admin: ShieldTick,
  alert: InfoCircle,
  back: ArrowLeft2,
  bell: Notification,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  calendarDenied: CalendarRemove,
  call: Call,
  camera: Camera,
  check: TickCircle,
  checklist: TickSquare,
  chevronDown: ArrowDown2,
  chevronRight: ArrowRight2,
  clock: Clock,
  close: CloseCircle,
  edit: Edit2,
  flag: Flag,
  gallery: Gallery,
  group: People,
  location: Location,
  lock: Lock1,
  magic: Magicpen,
  members: Profile2User,
  message: Message,
  offline: CloudCross,
  referral: ArrowSwapHorizontal,
  retry: ArrowRotateLeft,
  search: SearchNormal1,
  send: Send2,
  share: Export,
  signOut: Logout,
  trash: Trash,
  trophy: Cup,
  upload: DocumentUpload,
  userAdd: UserAdd,
  userEdit: UserEdit,
  userRemove: UserRemove,
  warning: Danger,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  variant?: 'Linear' | 'Bold' | 'Bulk';
}

export function Icon({
  name,
  size = 20,
  color = 'foreground',
  variant = 'Linear',
}: IconProps) {
  const Glyph = ICONS[name];
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} variant={variant} />
    </View>
  );
}
