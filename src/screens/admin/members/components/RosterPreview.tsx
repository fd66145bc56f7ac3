import {usePreventRemove} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {RowCardSlice} from '../../../../components/Card';
import {ChipGroup} from '../../../../components/ChipGroup';
import {EmptyState} from '../../../../components/EmptyState';
import {ScreenBody} from '../../../../components/layout/ScreenBody';
import {ScreenList} from '../../../../components/layout/ScreenList';
import {Notice} from '../../../../components/Notice';
import type {RosterRow} from '../../../../services/adminMemberService';
import {useListFilter} from '../../../../utils/hooks/useListFilter';
import {t} from '../../../../utils/i18n';
import {countRows} from '../rosterRows';
import {RosterPreviewRow} from './RosterPreviewRow';

const STATUSES: RosterRow['status'][] = ['valid', 'invalid', 'duplicate'];

const FILTERS = STATUSES.map(status => ({
  value: status,
  label: t(`rosterImport.filters.${status}`),
  isMatch: (row: RosterRow) => row.status === status,
}));

interface RosterPreviewProps {
  rows: RosterRow[];
  isImporting: boolean;
  onImport: () => void;
  onEdit: () => void;
}

export function RosterPreview({
  rows,
  isImporting,
  onImport,
  onEdit,
}: RosterPreviewProps) {
  const initialStatus = STATUSES.find(status => countRows(rows, status) > 0);
  const {filteredItems, chipProps} = useListFilter(
    rows,
    FILTERS,
    initialStatus ?? 'valid',
  );
  const validCount = countRows(rows, 'valid');
  const invalidCount = countRows(rows, 'invalid');
  // Back returns to the pasted text instead of leaving the screen.
  usePreventRemove(true, onEdit);

  const invalidWarning = (
    <View className="mb-3">
      <Notice
        tone="warning"
        icon="warning"
        message={t('rosterImport.invalidWarning', {count: invalidCount})}
      />
    </View>
  );
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('common.edit')}
        accessibilityLabel={t('rosterImport.edit')}
        variant="outline"
        isDisabled={isImporting}
        onPress={onEdit}
        className="grow"
      />
      <Button
        label={t('rosterImport.submit', {count: validCount})}
        isDisabled={validCount === 0}
        isLoading={isImporting}
        onPress={onImport}
        className="max-w-full grow-[4]"
      />
    </View>
  );

  return (
    <ScreenBody footer={footer}>
      <View className="px-5 pb-3 pt-1">
        <ChipGroup
          accessibilityLabel={t('rosterImport.filterLabel')}
          {...chipProps}
        />
      </View>
      <ScreenList
        data={filteredItems}
        keyExtractor={row => String(row.lineNumber)}
        scrollResetKey={chipProps.value}
        ListHeaderComponent={invalidCount > 0 ? invalidWarning : null}
        renderItem={({item, index}) => (
          <RowCardSlice index={index} rowCount={filteredItems.length}>
            <RosterPreviewRow row={item} />
          </RowCardSlice>
        )}
        emptyState={
          <EmptyState
            icon="checklist"
            tone="neutral"
            title={t(`rosterImport.empty.${chipProps.value}.title`)}
            message={t(`rosterImport.empty.${chipProps.value}.message`)}
          />
        }
      />
    </ScreenBody>
  );
}
