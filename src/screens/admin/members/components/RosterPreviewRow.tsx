import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import type {RosterRow} from '../../../../services/adminMemberService';
import {getIndustryLabel} from '../../../../utils/helpers/memberDisplay';
import {formatPhone} from '../../../../utils/helpers/phoneNumbers';
import {t} from '../../../../utils/i18n';

const MESSAGE_COLORS = {
  valid: 'warning',
  invalid: 'danger',
  duplicate: 'info',
} as const;

export function RosterPreviewRow({row}: {row: RosterRow}) {
  const business =
    row.status === 'valid'
      ? [row.title, row.company, getIndustryLabel(row.industry)]
      : [];
  const details = [formatPhone(row.phone), ...business]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row items-center gap-3">
        <AppText
          variant="strong"
          color={row.name ? 'foreground' : 'secondary'}
          numberOfLines={2}
          className="min-w-0 flex-1">
          {row.name || t('rosterImport.noName')}
        </AppText>
        <AppText variant="caption" color="secondary" className="shrink-0">
          {t('rosterImport.line', {lineNumber: row.lineNumber})}
        </AppText>
      </View>
      {details !== '' && (
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {details}
        </AppText>
      )}
      {row.message !== '' && (
        <AppText variant="label" color={MESSAGE_COLORS[row.status]}>
          {row.message}
        </AppText>
      )}
    </View>
  );
}
