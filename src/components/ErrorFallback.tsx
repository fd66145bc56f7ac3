import type {FallbackProps} from 'react-error-boundary';
import {View} from 'react-native';
import {t} from '../utils/i18n';
import {EmptyState} from './EmptyState';

export function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <View className="flex-1 bg-background px-5">
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{
          label: t('common.tryAgain'),
          icon: 'retry',
          onPress: resetErrorBoundary,
        }}
      />
    </View>
  );
}
