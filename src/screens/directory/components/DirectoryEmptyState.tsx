import {EmptyState} from '../../../components/EmptyState';
import {getIndustryLabel} from '../../../utils/helpers/memberDisplay';
import {t} from '../../../utils/i18n';
import type {DirectoryFilter} from '../useDirectoryFilter';

export function DirectoryEmptyState({filter}: {filter: DirectoryFilter}) {
  const {searchText, industry, setIndustry} = filter;
  if (searchText === '') {
    return (
      <EmptyState
        icon="members"
        title={t('directory.emptyTitle')}
        message={t('directory.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('memberSearch.emptyTitle')}
      message={
        industry
          ? t('directory.noMatchInIndustry', {
              industry: getIndustryLabel(industry),
            })
          : t('memberSearch.noMatchMessage')
      }
      action={
        industry
          ? {
              label: t('directory.searchAllIndustries'),
              onPress: () => setIndustry(null),
            }
          : undefined
      }
    />
  );
}
