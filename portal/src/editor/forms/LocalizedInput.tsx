import { FALLBACK_LANGUAGES, LANGUAGES, type Language } from '@vieiro/common/languages';
import { Check, Pencil } from 'lucide-react';
import { use, useState, type ChangeEvent, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import controlStyles from '../../components/Field.module.css';
import { getFieldLabel, LANGUAGE_LABELS } from '../labels';
import { Chip, FieldGroup } from './fields';
import styles from './fields.module.css';
import type { TextByLanguage } from './formValues';
import { SourceValuesContext } from './SourceNote';

interface LocalizedInputProps {
  name: string;
  /** A required single line. Otherwise the text is optional prose. */
  isTitle?: boolean;
  rowCount?: number;
}

function findFallbackLanguage(text: TextByLanguage): Language | undefined {
  return FALLBACK_LANGUAGES.find((code) => text[code].trim());
}

function validateTitle(text: TextByLanguage): string | true {
  return findFallbackLanguage(text) ? true : 'Write this in Spanish or Galician at least.';
}

/** Edits one language at a time, and shows which are missing or corrected. */
export function LocalizedInput({ name, isTitle, rowCount = 5 }: LocalizedInputProps): ReactNode {
  const { field, fieldState } = useController({
    name,
    rules: isTitle ? { validate: validateTitle } : {},
  });
  const text = field.value as TextByLanguage;
  const sourceText = use(SourceValuesContext)[name] as TextByLanguage | undefined;
  const fallbackLanguage = findFallbackLanguage(text);
  const [language, setLanguage] = useState(fallbackLanguage ?? 'es');
  const missingLanguages = LANGUAGES.filter((code) => !text[code].trim());
  const isStarted = missingLanguages.length < LANGUAGES.length;

  const controlProps = {
    ref: field.ref,
    lang: language,
    className: controlStyles.control,
    'aria-label': `${getFieldLabel(name)} in ${LANGUAGE_LABELS[language]}`,
    'aria-invalid': fieldState.invalid,
    placeholder: `In ${LANGUAGE_LABELS[language]}`,
    value: text[language],
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      field.onChange({ ...text, [language]: event.target.value }),
  };

  function renderLanguageChip(code: Language): ReactNode {
    const isMissing = missingLanguages.includes(code);
    const isCorrected = sourceText && sourceText[code] !== text[code];
    const states = [LANGUAGE_LABELS[code], isMissing && 'missing', isCorrected && 'corrected'];
    return (
      <Chip
        key={code}
        isSelected={code === language}
        data-missing={isMissing && isStarted}
        aria-label={states.filter(Boolean).join(', ')}
        onClick={() => setLanguage(code)}
      >
        {code.toUpperCase()}
        {isCorrected ? <Pencil size={13} /> : !isMissing && <Check size={14} />}
      </Chip>
    );
  }

  return (
    <FieldGroup name={name} sourcePath={`${name}.${language}`} error={fieldState.error?.message}>
      <div className={styles.chips}>{LANGUAGES.map(renderLanguageChip)}</div>
      {isTitle ? <input {...controlProps} /> : <textarea rows={rowCount} {...controlProps} />}
      {fallbackLanguage && fallbackLanguage !== language && (
        <p className="muted small">
          {LANGUAGE_LABELS[fallbackLanguage]}:{' '}
          <i lang={fallbackLanguage}>{text[fallbackLanguage]}</i>
        </p>
      )}
      {isStarted && missingLanguages.length > 0 && (
        <p className="muted small">
          Missing: {missingLanguages.map((code) => LANGUAGE_LABELS[code]).join(', ')}. Those
          pilgrims see {fallbackLanguage ? `the ${LANGUAGE_LABELS[fallbackLanguage]}` : 'no'} text.
        </p>
      )}
    </FieldGroup>
  );
}
