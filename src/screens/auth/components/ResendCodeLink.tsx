import {useEffect, useState} from 'react';
import {AppText} from '../../../components/AppText';
import {TextLink} from '../../../components/TextLink';
import {RESEND_WAIT_SECONDS} from '../../../constants/limits';
import {useRequestCode} from '../../../utils/hooks/useAuth';
import {t} from '../../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../../utils/toasts';

interface ResendCodeLinkProps {
  phone: string;
  onResent: () => void;
}

export function ResendCodeLink({phone, onResent}: ResendCodeLinkProps) {
  const codeRequest = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Derived from the clock, since timers stop while the member reads the text in another app.
  const remainingSeconds =
    RESEND_WAIT_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  function resendCode() {
    codeRequest.mutate(phone, {
      onSuccess() {
        setSentAt(Date.now());
        onResent();
        showSuccessToast(t('codeEntry.resent'));
      },
      onError: showErrorToast,
    });
  }

  if (!isWaiting && !codeRequest.isPending) {
    return <TextLink label={t('codeEntry.resend')} onPress={resendCode} />;
  }
  return (
    <AppText variant="caption" color="secondary">
      {isWaiting
        ? t('codeEntry.resendIn', {
            time: `0:${String(remainingSeconds).padStart(2, '0')}`,
          })
        : t('codeEntry.resending')}
    </AppText>
  );
}
