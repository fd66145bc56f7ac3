import {TextInput, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CODE_LENGTH} from '../../../constants/limits';
import {t} from '../../../utils/i18n';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

function getBorderClass(hasError: boolean, isCurrent: boolean): string {
  if (hasError) {
    return 'border-2 border-danger';
  }
  return isCurrent ? 'border-2 border-foreground' : 'border border-border';
}

/** One transparent input over six boxes, so autofill and paste work as in any field. */
export function CodeInput({code, hasError, onChange}: CodeInputProps) {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={`h-[62px] flex-1 items-center justify-center rounded-field bg-surface ${getBorderClass(hasError, index === code.length)}`}>
            <AppText variant="title" maxFontSizeMultiplier={1.6}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('codeEntry.label')}
        value={code}
        // `maxLength` would cut a pasted "048 213" before its space is removed.
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        // iOS sends no touches to a view whose opacity is under 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
